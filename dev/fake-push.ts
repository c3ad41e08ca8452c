import type { PushNote, PushSchedule, PushService } from "../apps/mobile/src/platform/push-service";

/** A phone's notification centre in memory. It records tokens, and fires reminders on demand. */
export class FakePush implements PushService {
  /** What the user will answer when asked. */
  willAllow = true;
  /** The switch in the phone's settings. */
  allowed = false;
  prompts = 0;
  readonly token = `fake-${Math.random().toString(36).slice(2)}`;
  pending: PushSchedule["later"] = [];
  onShow: PushNote[] = [];
  /** Everything that has ever rung, in order. */
  rung: PushNote[] = [];
  private open?: (link: string) => void;

  async register({ ask }: { ask: boolean }) {
    if (ask) {
      this.prompts += 1;
      this.allowed = this.willAllow;
    }
    return this.allowed ? this.token : null;
  }

  onReceive(open: (link: string) => void) {
    this.open = open;
  }

  async schedule({ now, later, standing }: PushSchedule) {
    const stands = ({ id }: PushNote) => standing.includes(id);
    this.pending = [...this.pending.filter(stands), ...later];
    this.onShow = this.onShow.filter(stands);
    now.forEach((note) => this.ring(note));
  }

  /** Rings the nearest pending reminder without waiting for its time. */
  fireNext() {
    const note = this.pending.shift();
    if (!note) throw new Error("No reminder is pending.");
    this.ring(note);
    return note;
  }

  tap(note: PushNote) {
    this.onShow = this.onShow.filter((other) => other !== note);
    this.open?.(note.link);
  }

  private ring(note: PushNote) {
    this.onShow.push(note);
    this.rung.push(note);
  }
}
