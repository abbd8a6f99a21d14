import type {RowIssue} from './errors';
import {MAX_REPORTED_ISSUE_COUNT} from './limits';

/** Keeps the MAX_REPORTED_ISSUE_COUNT issues with the lowest row numbers. */
export class IssueList {
  private issues: RowIssue[] = [];

  addIssue(issue: RowIssue): void {
    if (this.issues.push(issue) > 2 * MAX_REPORTED_ISSUE_COUNT) {
      this.issues = this.listIssues();
    }
  }

  listIssues(): RowIssue[] {
    return this.issues
      .toSorted((left, right) => left.row - right.row)
      .slice(0, MAX_REPORTED_ISSUE_COUNT);
  }
}
