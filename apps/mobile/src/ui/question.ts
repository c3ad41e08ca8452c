export interface Question<Answer> {
  title: string;
  message?: string;
  /** At most two, since Android's dialog holds three buttons and one is Cancel. */
  choices: { label: string; answer: Answer; destructive?: boolean }[];
}
