import { createDevSettings } from '../../dev/devSettings';
import { createFakeMediaStore } from '../../dev/fakeMediaStore';
import { createRecordId } from '../../domain/records/changes';
import { createTestFiles } from '../support/device/createTestFiles';
import { describeMediaStoreContract } from './mediaStoreContract';

describeMediaStoreContract('the fake', () => {
  const files = createTestFiles();
  const settings = createDevSettings();
  const createKey = () => `companies/c/company/u/${createRecordId()}.jpg`;
  return {
    mediaStore: createFakeMediaStore({ files, settings, getSampleUrl: () => null }),
    createKey,
    createRefusedKey() {
      settings.setState({ mediaMode: 'refusing' });
      return createKey();
    },
    createFile: (content) => files.writeTemporaryFile('photo.jpg', content),
    readUrl: (url) => files.contents.get(url),
  };
});
