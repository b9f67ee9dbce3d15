/** Keeps the highest-scoring few of many positions, each once, without sorting them all. */
export class Best {
  /** A score must be over this to be kept. */
  floor = -Infinity;
  private kept: { at: number; score: number }[] = [];

  constructor(private readonly most: number) {}

  offer(at: number, score: number): void {
    if (score <= this.floor) return;
    const known = this.kept.findIndex((entry) => entry.at === at);
    if (known >= 0 && this.kept[known]!.score >= score) return;
    if (known >= 0) this.kept.splice(known, 1);
    this.kept.splice(this.kept.findLastIndex((entry) => entry.score >= score) + 1, 0, { at, score });
    if (this.kept.length < this.most) return;
    this.kept.length = this.most;
    this.floor = this.kept.at(-1)!.score;
  }

  positions(): number[] {
    return this.kept.map(({ at }) => at);
  }
}
