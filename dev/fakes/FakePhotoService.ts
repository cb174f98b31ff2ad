// SCAFFOLD(garage)
export class FakePhotoService {
  readonly store = null;
}
