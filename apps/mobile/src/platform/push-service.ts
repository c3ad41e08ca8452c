export interface PushNote {
  id: string;
  title: string;
  body: string;
  /** The route that a tap opens. */
  link: string;
}

/** Everything that the device should hold. Whatever else is pending or on show is cancelled. */
export interface PushSchedule {
  now: PushNote[];
  later: (PushNote & { at: number })[];
  /** Ids to leave as they are. */
  standing: string[];
}

export interface PushService {
  /** This device's token, or null without permission. It prompts only when told to ask. */
  register(options: { ask: boolean }): Promise<string | null>;
  /** Hears of each tapped reminder, also one that launched the app. Call it once, at launch. */
  onReceive(open: (link: string) => void): void;
  schedule(schedule: PushSchedule): Promise<void>;
}
