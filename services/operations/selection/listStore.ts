import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { OperationServices } from '@/services/operations/operations';
import { planToDelete, type Plan, type PlannedFile } from '@/services/operations/plan/plan';
import { SerialQueue } from '@/services/platform/steps/serialQueue';
import { runToEnd, whileWanted, type Steps } from '@/services/platform/steps/steps';
import { fileListOf } from '@/services/storage/query/fileList';
import { FIRST_ROW_COUNT, type Sort } from '@/services/storage/query/firstRows';
import type { Matches } from '@/services/storage/query/matches';
import type { ShownScan } from '@/services/storage/scan/shownScan';

import { queryOf, subjectOf, type ListChoices, type ListScope } from './listChoices';
import { planOf } from './listPlan';
import {
  nothingTickedIn,
  reduceTicks,
  tickOf,
  type TickAction,
  type TickedList,
} from './listTicks';
import type { Item, Selection, Tick } from './selection';

export interface ListState {
  scope: ListScope;
  choices: ListChoices;
  rowCount: number;
  /** Null until there is an index, and the first rows. */
  ticked: TickedList | null;
  /** The rows are still those of earlier choices. */
  isBehind: boolean;
  error: unknown;
}

/**
 * One list's filters, sort, rows and ticks. Choices change at once. Rows and ticks follow in one
 * queue, so taps count in the order that they were made, and ticks always belong to the rows.
 */
export class ListStore implements Selection {
  readonly state;
  private readonly queue = new SerialQueue();
  /** What the rows were made from. */
  private listedInputs: unknown[] = [];

  constructor(
    private readonly services: Pick<OperationServices, 'device' | 'protectedFolders'>,
    private readonly shown: Pick<ShownScan, 'state' | 'volume'>,
    scope: ListScope,
    sort: Sort = 'largest'
  ) {
    this.state = createStore<ListState>(() => ({
      scope,
      choices: { sort, isGrid: false },
      rowCount: FIRST_ROW_COUNT,
      ticked: null,
      isBehind: false,
      error: null,
    }));
  }

  /** Keeps the rows up to date, until the returned function is called. */
  watch(): () => void {
    const stops = [this.shown.state, this.services.protectedFolders.state].map(source =>
      source.subscribe(() => this.dispatch())
    );
    this.dispatch();
    return () => stops.forEach(stop => stop());
  }

  choose(change: Partial<ListChoices>): void {
    const { scope, choices } = this.state.getState();
    this.show(scope, { ...choices, ...change });
  }

  setScope(scope: ListScope): void {
    this.show(scope, this.state.getState().choices);
  }

  showMore(): void {
    const list = this.state.getState().ticked?.list;
    if (!list?.hasMore || this.state.getState().isBehind) return;
    this.state.setState({ rowCount: 2 * list.rows.length });
    this.dispatch();
  }

  /** Brings the rows up to date, and then carries out the action. */
  dispatch(action?: TickAction): void {
    this.queue
      .add(() => runToEnd(this.advance(action), this.services.device))
      .catch((error: unknown) => this.state.setState({ error, ticked: null }));
  }

  settled(): Promise<void> {
    this.dispatch();
    return this.queue.drained();
  }

  tickOf(item: Item): Tick {
    const { ticked } = this.state.getState();
    return ticked !== null && tickOf(ticked, item);
  }

  set(items: Item[], isTicked: boolean, among?: PlannedFile[]): void {
    this.dispatch({ type: 'items', items, isTicked, among });
  }

  *plan(): Steps<Plan> {
    const { ticked, scope } = this.state.getState();
    const plan = ticked ? yield* planOf(ticked) : planToDelete('dashboard', []);
    return { ...plan, subject: subjectOf(scope) };
  }

  *files(): Steps<Matches | null> {
    return this.state.getState().ticked?.files ?? null;
  }

  private show(scope: ListScope, choices: ListChoices): void {
    const earlier = this.state.getState();
    const [before, after] = [queryOf(earlier.scope, earlier.choices), queryOf(scope, choices)];
    const isNewQuery = JSON.stringify(before) !== JSON.stringify(after);
    this.state.setState({
      scope,
      choices,
      ...(isNewQuery && { rowCount: FIRST_ROW_COUNT, isBehind: true }),
    });
    // Nothing stays ticked out of sight.
    const isNewFilter = JSON.stringify(before.filter) !== JSON.stringify(after.filter);
    this.dispatch(isNewFilter ? { type: 'filtered' } : undefined);
  }

  private inputs(): unknown[] {
    const { scope, choices, rowCount } = this.state.getState();
    const { index, revision } = this.shown.state.getState();
    const { folders } = this.services.protectedFolders.state.getState();
    return [JSON.stringify(queryOf(scope, choices)), rowCount, index, revision, folders];
  }

  private *advance(action: TickAction | undefined): Steps {
    // It is about the ticks under the filter before.
    if (action?.type === 'filtered') yield* this.reduce(action);
    while (!shallow(this.listedInputs, this.inputs())) yield* this.listAgain();
    if (this.state.getState().isBehind) this.state.setState({ isBehind: false });
    if (action && action.type !== 'filtered') yield* this.reduce(action);
  }

  private *reduce(action: TickAction): Steps {
    const { ticked } = this.state.getState();
    if (ticked) this.state.setState({ ticked: yield* reduceTicks(ticked, action) });
  }

  private *listAgain(): Steps {
    const inputs = this.inputs();
    const { scope, choices, rowCount, ticked } = this.state.getState();
    const { index } = this.shown.state.getState();
    const protectedPaths = this.services.protectedFolders.pathsOn(this.shown.volume.id);
    const query = { ...queryOf(scope, choices), rowCount };
    const list =
      index &&
      (yield* whileWanted(fileListOf(index, query, { now: Date.now(), protectedPaths }), () =>
        shallow(inputs, this.inputs())
      ));
    if (list === undefined) return;
    if (list && ticked) yield* this.reduce({ type: 'listed', list });
    else this.state.setState({ ticked: list && nothingTickedIn(list) });
    this.listedInputs = inputs;
  }
}
