import type { Coordinate, LocationAdapter } from '@chalkline/staff-app/adapters';

export class FakeLocation implements LocationAdapter {
  isPermissionGranted = true;
  coordinate: Coordinate = { lat: 51.4722, lng: -2.5934 };

  async getCurrentCoordinate(): Promise<Coordinate | null> {
    return this.isPermissionGranted ? this.coordinate : null;
  }
}
