import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { OperationServices } from '@/services/operations/operations';
import { planToDelete, type Plan, type PlannedFile } from '@/services/operations/plan/plan';
import { SerialQueue } from '@/services/platform/steps/serialQueue';
import { runToEnd, whileWanted, type Steps } from '@/services/platform/steps/steps';
import { findOne } from '@/services/storage/fileIndex/findFiles';
import { fileListOf } from '@/services/storage/query/fileList';
import { FIRST_ROW_COUNT } from '@/services/storage/query/firstRows';
import type { Matches } from '@/services/storage/query/matches';
import { holdsId } from '@/services/storage/query/matchSets';
import { isSameNarrowing, NO_NARROWING } from '@/services/storage/query/narrowing';
import type { ShownScan } from '@/services/storage/scan/shownScan';
import type { FileEntry } from '@/types/storage';

import { queryOf, subjectOf, type ListChoices, type ListScope } from './listChoices';
import { planOf } from './listPlan';
import {
  choiceOf,
  hasTicks,
  nothingTickedIn,
  reduceTicks,
  tickOf,
  type Choice,
  type TickAction,
  type TickedList,
} from './listTicks';
import type { Item, Selection, Tick } from './selection';

export interface ListState {
  choices: ListChoices;
  rowCount: number;
  /** A file that was asked for by name, which the rows then reach to. */
  revealed: FileEntry | null;
  /** Null until there is an index, and the first rows. */
  ticked: TickedList | null;
  /** The rows are still those of earlier choices. */
  isBehind: boolean;
  error: unknown;
}

/** What a list held when the app was last open. */
export interface Sitting {
  marks: FileEntry[];
  place: FileEntry | null;
}

interface ListOptions {
  choices?: ListChoices;
  sitting?: Promise<Sitting | null>;
  onChoice?(choice: Choice): void;
}

/**
 * One list's filters, sort, rows and ticks. Choices change at once. Rows and ticks follow in one
 * queue, so taps count in the order that they were made, and ticks always belong to the rows.
 */
export class ListStore implements Selection {
  readonly state;
  /** The row that the user had come to. It is not in `state`, since it changes with each scroll. */
  place: Item | null = null;
  private readonly queue = new SerialQueue();
  /** What the rows were made from. */
  private listedInputs: unknown[] = [];
  private listedChoices: ListChoices = {};
  /** From before a restart, until there is an index to find them in. */
  private waitingMarks: FileEntry[] | null = null;
  private watcherCount = 0;

  constructor(
    private readonly services: Pick<OperationServices, 'device' | 'protectedFolders'>,
    private readonly shown: Pick<ShownScan, 'state' | 'volume'>,
    readonly scope: ListScope,
    private readonly options: ListOptions = {}
  ) {
    const { choices = {}, sitting } = options;
    this.state = createStore<ListState>(() => ({
      choices,
      rowCount: FIRST_ROW_COUNT,
      revealed: null,
      ticked: null,
      isBehind: false,
      error: null,
    }));
    if (!sitting) return;
    this.enqueue(async () => {
      const { marks = null, place = null } = (await sitting) ?? {};
      this.waitingMarks = marks;
      if (!this.place) this.state.setState({ revealed: (this.place = place) });
      return this.advance();
    });
  }

  get isResuming(): boolean {
    return this.waitingMarks !== null;
  }

  /** Whether it is on a screen, or has ticks to lose. */
  get isInUse(): boolean {
    const { ticked } = this.state.getState();
    return (
      this.watcherCount > 0 ||
      this.isResuming ||
      (ticked !== null && (hasTicks(ticked) || ticked.cleared !== undefined))
    );
  }

  get tickedFiles(): Matches | null {
    const files = this.state.getState().ticked?.files;
    return files?.fileCount ? files : null;
  }

  /** Keeps the rows up to date, until the returned function is called. */
  watch(): () => void {
    const stops = [this.shown.state, this.services.protectedFolders.state].map(source =>
      source.subscribe(() => this.dispatch())
    );
    this.watcherCount++;
    this.dispatch();
    return () => {
      stops.forEach(stop => stop());
      this.watcherCount--;
      this.dispatchIfInUse();
    };
  }

  /** As `dispatch`, for a list that is in use. Any other lets go of its rows, and so of their index. */
  dispatchIfInUse(action?: TickAction): void {
    this.enqueue(() => (this.isInUse ? this.advance(action) : this.dropRows()));
  }

  choose(change: ListChoices): void {
    this.show({ ...this.state.getState().choices, ...change });
  }

  /** Takes off the filters, and lists as far as this file. */
  reveal(file: FileEntry): void {
    this.choose(NO_NARROWING);
    this.place = file;
    this.state.setState({ revealed: file, isBehind: true });
    this.dispatch();
  }

  /** For when the names that they hold must not be kept. Returns whether there were any. */
  dropWaitingMarks(): boolean {
    const hadSome = this.isResuming;
    this.waitingMarks = null;
    return hadSome;
  }

  notePlace(place: Item | null): void {
    this.place = place;
  }

  /** Brings back the ticks that a new filter cleared, with the filters that they were made under. */
  undoFilter(): void {
    const cleared = this.state.getState().ticked?.cleared;
    if (!cleared) return;
    this.show(cleared.choices);
    this.dispatch({ type: 'filterUndone' });
  }

  showMore(): void {
    const list = this.state.getState().ticked?.list;
    if (!list?.hasMore || this.state.getState().isBehind) return;
    this.state.setState({ rowCount: 2 * list.rows.length });
    this.dispatch();
  }

  /** Brings the rows up to date, and then carries out the action. */
  dispatch(action?: TickAction): void {
    this.enqueue(() => this.advance(action));
  }

  settled(): Promise<void> {
    this.dispatch();
    return this.queue.drained();
  }

  /** Waits for the queued work, without listing the rows again. */
  idle(): Promise<void> {
    return this.queue.drained();
  }

  lists(file: FileEntry): boolean {
    const matches = this.state.getState().ticked?.list.matches;
    return matches !== undefined && holdsId(matches, findOne(matches.index, file));
  }

  tickOf(item: Item): Tick {
    const { ticked } = this.state.getState();
    return ticked !== null && tickOf(ticked, item);
  }

  set(items: Item[], isTicked: boolean, among?: PlannedFile[]): void {
    this.dispatch({ type: 'items', items, isTicked, among });
  }

  *plan(): Steps<Plan> {
    const { ticked } = this.state.getState();
    const plan = ticked ? yield* planOf(ticked) : planToDelete('dashboard', []);
    return { ...plan, subject: subjectOf(this.scope) };
  }

  *files(): Steps<Matches | null> {
    return this.state.getState().ticked?.files ?? null;
  }

  private enqueue(work: () => Steps | Promise<Steps>): void {
    this.queue
      .add(async () => runToEnd(await work(), this.services.device))
      .catch((error: unknown) => this.state.setState({ error, ticked: null }));
  }

  private *dropRows(): Steps {
    this.listedInputs = [];
    this.state.setState({ ticked: null, error: null });
  }

  private show(choices: ListChoices): void {
    const earlierChoices = this.state.getState().choices;
    const [before, after] = [queryOf(this.scope, earlierChoices), queryOf(this.scope, choices)];
    const isNewQuery = JSON.stringify(before) !== JSON.stringify(after);
    if (isNewQuery) this.place = null;
    this.state.setState({
      choices,
      ...(isNewQuery && { rowCount: FIRST_ROW_COUNT, revealed: null, isBehind: true }),
    });
    // Nothing stays ticked out of sight.
    this.dispatch(
      !isSameNarrowing(earlierChoices, choices) ? { type: 'filtered', earlierChoices } : undefined
    );
  }

  private inputs(): unknown[] {
    const { choices, rowCount, revealed } = this.state.getState();
    const { index, revision } = this.shown.state.getState();
    const { folders } = this.services.protectedFolders.state.getState();
    return [
      JSON.stringify(queryOf(this.scope, choices)),
      rowCount,
      revealed,
      index,
      revision,
      folders,
    ];
  }

  private *advance(action?: TickAction): Steps {
    // Before the rows change, or the ticks that the new filter leaves out could not be brought back.
    if (action?.type === 'filtered') yield* this.reduce(action);
    while (!shallow(this.listedInputs, this.inputs())) yield* this.listAgain();
    if (this.state.getState().isBehind) this.state.setState({ isBehind: false });
    if (this.waitingMarks && this.state.getState().ticked) {
      const files = this.waitingMarks;
      this.waitingMarks = null;
      yield* this.reduce({ type: 'resumed', files });
    }
    if (!action || action.type === 'filtered') return;
    const before = this.state.getState().ticked;
    yield* this.reduce(action);
    const after = this.state.getState().ticked;
    const { onChoice } = this.options;
    const choice = onChoice && before && after && (yield* choiceOf(action, before, after));
    if (choice) onChoice(choice);
  }

  private *reduce(action: TickAction): Steps {
    const { ticked } = this.state.getState();
    if (ticked) this.state.setState({ ticked: yield* reduceTicks(ticked, action) });
  }

  private *listAgain(): Steps {
    const inputs = this.inputs();
    const { choices, rowCount, revealed, ticked } = this.state.getState();
    const { index } = this.shown.state.getState();
    const protectedPaths = this.services.protectedFolders.pathsOn(this.shown.volume.id);
    // The rows must not shrink under the user when the revealed file goes.
    const reached = (revealed && ticked?.list.rows.length) || 0;
    const query = {
      ...queryOf(this.scope, choices),
      rowCount: Math.max(rowCount, reached),
      reaching: revealed,
    };
    const list =
      index &&
      (yield* whileWanted(fileListOf(index, query, { now: Date.now(), protectedPaths }), () =>
        shallow(inputs, this.inputs())
      ));
    if (list === undefined) return;
    // A filter can change while earlier work is still in the queue.
    if (!isSameNarrowing(this.listedChoices, choices))
      yield* this.reduce({ type: 'filtered', earlierChoices: this.listedChoices });
    this.listedChoices = choices;
    if (list && ticked) yield* this.reduce({ type: 'listed', list });
    else this.state.setState({ ticked: list && nothingTickedIn(list) });
    this.listedInputs = inputs;
  }
}
