// SCAFFOLD(pro)
export class FakeBilling {
  readonly store = null;
}
