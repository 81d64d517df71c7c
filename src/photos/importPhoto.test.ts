import {signInRider} from '../../dev/server/signInRider';
import {buildBike} from '../../test/support/builders';
import {createPhoto} from '../../test/support/photos';
import {setUpStack} from '../../test/support/setUpStack';
import {startTestPhone} from '../../test/support/testPhone';
import {saveRecord} from '../store/records/edits';
import {importPhoto, removeUnsavedPhotos} from './importPhoto';
import {findPhotoSource} from './photoSource';

const stack = setUpStack();

async function importPickedPhoto({account, devices}) {
  const bytes = await createPhoto();
  await devices.files.makeDirectory('picked');
  await devices.files.appendBytes('picked/photo', bytes);
  const {photoUrl} = await importPhoto(account, {
    path: 'picked/photo',
    name: 'photo.jpg',
    sizeBytes: bytes.length,
  });
  return photoUrl;
}

test('closing a form keeps the saved photo on the phone and removes the replaced one', async () => {
  const phone = await startTestPhone(stack, (await signInRider(stack)).email);
  phone.simulator.isOnline.setValue(false);
  const replacedUrl = await importPickedPhoto(phone);
  const savedUrl = await importPickedPhoto(phone);
  phone.dispatch(saveRecord('bikes', buildBike({photoUrl: savedUrl})));

  await removeUnsavedPhotos(phone.account, [replacedUrl, savedUrl]);

  expect(await findPhotoSource(phone.account, savedUrl, false)).toHaveProperty('path');
  expect(await findPhotoSource(phone.account, replacedUrl, false)).not.toHaveProperty('path');
});
