import { EMAIL } from '../account/create-account-fixture';
import { buildCollectionOfSize, createBackupFixture } from './create-backup-fixture';

it('replaces a backup that this phone made without confirmation', async () => {
  const { uploadBackup } = await createBackupFixture(buildCollectionOfSize(2));
  await uploadBackup();

  expect(await uploadBackup()).toMatchObject({ status: 'uploaded' });
});

it('replaces a backup that this phone restored without confirmation', async () => {
  const { accounts, restoreBackup, uploadBackup } = await createBackupFixture(
    buildCollectionOfSize(0),
  );
  await restoreBackup(accounts.storeBackup(EMAIL, buildCollectionOfSize(2)));

  expect(await uploadBackup()).toMatchObject({ status: 'uploaded' });
});

it('requires confirmation for a smaller backup from another phone', async () => {
  const { accounts, uploadBackup } = await createBackupFixture(buildCollectionOfSize(2));
  const backup = accounts.storeBackup(EMAIL, buildCollectionOfSize(1));

  expect(await uploadBackup()).toEqual({ status: 'confirmation_required', backup });
});

it('requires confirmation for its own backup that has more favorites', async () => {
  const { favoritesStore, uploadBackup } = await createBackupFixture(buildCollectionOfSize(2));
  await uploadBackup();
  await favoritesStore.getState().applyEdit(() => buildCollectionOfSize(1));

  expect(await uploadBackup()).toMatchObject({ status: 'confirmation_required' });
});

it('requires another confirmation if the backup changed after the first', async () => {
  const { accounts, uploadBackup } = await createBackupFixture(buildCollectionOfSize(2));
  const confirmedBackup = accounts.storeBackup(EMAIL, buildCollectionOfSize(1));
  const backup = accounts.storeBackup(EMAIL, buildCollectionOfSize(9));

  expect(await uploadBackup(confirmedBackup)).toEqual({ status: 'confirmation_required', backup });
});

it('does not take the 404 of a proxy for a missing backup', async () => {
  const { api, uploadBackup } = await createBackupFixture(buildCollectionOfSize(2));
  api.addRoute('GET', '/backup/meta', () => new Response('Not Found', { status: 404 }));

  await expect(uploadBackup()).rejects.toMatchObject({ status: 404 });
});

it('records no backup time after a failed upload', async () => {
  const { api, settingsStore, uploadBackup } = await createBackupFixture(buildCollectionOfSize(2));
  api.addRoute('PUT', '/backup', () => new Response('<html>Wi-Fi login</html>'));

  await expect(uploadBackup()).rejects.toMatchObject({ kind: 'invalid_response' });

  expect(settingsStore.getState().lastBackupAt).toBeNull();
});
