import type { LocationFix } from '@chalkline/api-client/trips';
import type {
  Coordinate,
  FixHandler,
  LocationAccess,
  LocationAdapter,
} from '@chalkline/staff-app/adapters';

export class FakeLocation implements LocationAdapter {
  access: LocationAccess = 'granted';
  /** What the user chooses in the permission prompt. */
  promptResult: LocationAccess = 'granted';
  coordinate: Coordinate = { lat: 51.4722, lng: -2.5934 };
  isUpdating = false;
  private fixHandler: FixHandler | undefined;

  async getCurrentCoordinate(): Promise<Coordinate | null> {
    return (await this.requestAccess()) === 'granted' ? this.coordinate : null;
  }

  async getAccess(): Promise<LocationAccess> {
    return this.access;
  }

  async requestAccess(): Promise<LocationAccess> {
    if (this.access === 'undetermined') {
      this.access = this.promptResult;
    }
    return this.access;
  }

  async requestServices(): Promise<void> {
    this.access = this.promptResult;
  }

  setFixHandler(handler: FixHandler): void {
    this.fixHandler = handler;
  }

  async startUpdates(): Promise<void> {
    if (this.access !== 'granted') {
      throw new Error(`startUpdates needs access granted, got ${this.access}.`);
    }
    this.isUpdating = true;
  }

  async stopUpdates(): Promise<void> {
    this.isUpdating = false;
  }

  /** While updates run, delivers a fix: by default at `coordinate` and the current time. */
  async emitFix(values: Partial<LocationFix> = {}): Promise<void> {
    if (this.isUpdating) {
      await this.fixHandler?.([
        { ...this.coordinate, speed: 0, timestampMs: Date.now(), ...values },
      ]);
    }
  }
}
