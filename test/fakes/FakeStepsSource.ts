import {
  isDateInRange,
  type DateRange,
  type LocalDate,
} from '../../src/domain/localTime';
import type {
  StepsPermission,
  StepsSource,
} from '../../src/services/stepsSource';

export interface FakeStepsState {
  permission: StepsPermission;
  /** What the user answers in the system dialog. */
  permissionAnswer: 'granted' | 'denied';
  dailySteps: Record<LocalDate, number>;
  openSettingsCount: number;
}

export class FakeStepsSource implements StepsSource {
  readonly readRanges: DateRange[] = [];
  private state: FakeStepsState;

  constructor(
    initialState: Partial<FakeStepsState> = {},
    private readonly onStateChange?: (state: FakeStepsState) => void,
  ) {
    this.state = {
      permission: 'unknown',
      permissionAnswer: 'granted',
      dailySteps: {},
      openSettingsCount: 0,
      ...initialState,
    };
  }

  getState(): FakeStepsState {
    return this.state;
  }

  setPermission(permission: StepsPermission): void {
    this.updateState({ permission });
  }

  setPermissionAnswer(permissionAnswer: 'granted' | 'denied'): void {
    this.updateState({ permissionAnswer });
  }

  setSteps(date: LocalDate, stepCount: number): void {
    this.updateState({
      dailySteps: { ...this.state.dailySteps, [date]: stepCount },
    });
  }

  async getPermission(): Promise<StepsPermission> {
    return this.state.permission;
  }

  async requestPermission(): Promise<StepsPermission> {
    if (this.state.permission === 'unknown') {
      this.setPermission(this.state.permissionAnswer);
    }
    return this.state.permission;
  }

  async readDailySteps(range: DateRange): Promise<Record<LocalDate, number>> {
    const { permission, dailySteps } = this.state;
    if (permission !== 'granted') {
      throw new Error(
        `Steps permission is '${permission}', expected 'granted'`,
      );
    }
    this.readRanges.push(range);
    return Object.fromEntries(
      Object.entries(dailySteps).filter(
        ([date, stepCount]) => stepCount > 0 && isDateInRange(date, range),
      ),
    );
  }

  async openSettings(): Promise<void> {
    this.updateState({ openSettingsCount: this.state.openSettingsCount + 1 });
  }

  private updateState(changes: Partial<FakeStepsState>): void {
    this.state = { ...this.state, ...changes };
    this.onStateChange?.(this.state);
  }
}
