import { startEngineProcess } from '@/scripts/host/engineProcess';
import { createHostDisk } from '@/scripts/host/hostDisk';

import { Phone } from './phone';
import { TempFolder } from './tempFolder';

/** Gives each test of a file an empty real folder, and the app on it through the Kotlin engine. */
export function onRealFiles(optionsOf = () => ({})) {
  const real = { engine: null, folder: null, phone: null };
  beforeAll(() => void (real.engine = startEngineProcess(optionsOf())));
  afterAll(() => real.engine.close());
  beforeEach(async () => {
    real.folder = new TempFolder();
    real.phone = await new Phone(
      real.folder.root,
      createHostDisk(real.folder.root, real.engine)
    ).launch();
  });
  afterEach(() => real.folder.dispose());
  return real;
}
