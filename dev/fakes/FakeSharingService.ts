// SCAFFOLD(report)
export class FakeSharingService {
  readonly store = null;
}
