import { includesAllTerms } from './searchTerms';

/**
 * Finds the items whose text includes every term. It scans from the end, where a table holds its newest rows.
 * A query that extends the previous one, as typing does, filters the previous matches and resumes that scan.
 */
export class TextScanner<Item> {
  private readonly texts: string[];
  private previousTerms: readonly string[] = [];
  /** Every item after `nextIndex` that matches `previousTerms`. */
  private matches: Item[] = [];
  private nextIndex: number;

  constructor(
    private readonly items: readonly Item[],
    private readonly getText: (item: Item) => string,
  ) {
    this.texts = items.map(getText);
    this.nextIndex = items.length - 1;
  }

  /** Returns at most `maxCount` items, last first. */
  findItems(terms: readonly string[], maxCount: number, isExcluded?: (item: Item) => boolean): Item[] {
    this.applyTerms(terms);
    const foundItems = this.matches.filter((item) => !isExcluded?.(item)).slice(0, maxCount);
    // Most texts fail on the longest term, which saves them the call to includesAllTerms.
    const [longestTerm = '', ...otherTerms] = [...terms].sort((left, right) => right.length - left.length);
    while (foundItems.length < maxCount) {
      const item = this.findNextMatch(longestTerm, otherTerms);
      if (item === undefined) {
        break;
      }
      this.matches.push(item);
      if (!isExcluded?.(item)) {
        foundItems.push(item);
      }
    }
    return foundItems;
  }

  private applyTerms(terms: readonly string[]): void {
    const isNarrower = this.previousTerms.every((previousTerm) => terms.some((term) => term.includes(previousTerm)));
    if (isNarrower) {
      this.matches = this.matches.filter((item) => includesAllTerms(this.getText(item), terms));
    } else {
      this.matches = [];
      this.nextIndex = this.items.length - 1;
    }
    this.previousTerms = terms;
  }

  private findNextMatch(longestTerm: string, otherTerms: readonly string[]): Item | undefined {
    const { texts } = this;
    for (let index = this.nextIndex; index >= 0; index -= 1) {
      const text = texts[index];
      if (text?.includes(longestTerm) && includesAllTerms(text, otherTerms)) {
        this.nextIndex = index - 1;
        return this.items[index];
      }
    }
    this.nextIndex = -1;
    return undefined;
  }
}
