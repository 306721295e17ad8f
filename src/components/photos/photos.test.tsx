import { act, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { buildFileBytes } from '../../../dev/fakes/fileBytes';
import { findButton, queryButton } from '../../../jest/queries';
import { renderScreen } from '../../../jest/render';
import { PhotoGallery } from './PhotoGallery';
import { PhotoInput } from './PhotoInput';

function InputScreen() {
  const [photoIds, setPhotoIds] = useState([]);
  return <PhotoInput photoIds={photoIds} onChange={setPhotoIds} maxCount={2} />;
}

const GalleryScreen = () => <PhotoGallery photoIds={['file-1', 'file-2']} />;

describe('PhotoInput', () => {
  async function choosePhotos(...formats) {
    const { services, user } = await renderScreen(InputScreen);
    services.photoPicker.queueFiles(...formats.map(format => ({ bytes: buildFileBytes(format) })));
    await user.press(await findButton('Gallery'));
    return user;
  }

  it('keeps the valid photos of a selection and explains the refused one', async () => {
    await choosePhotos('pdf', 'png');

    expect(await findButton('Photo 1 of 1')).toBeVisible();
    expect(screen.getByText(/Photos must be JPEG or PNG/)).toBeVisible();
  });

  it('offers no more photos at maxCount', async () => {
    await choosePhotos('jpeg', 'jpeg');

    expect(await screen.findByText(/limit of 2 photos/)).toBeVisible();
    expect(queryButton('Take photo')).toBeNull();
  });

  it('removes a photo', async () => {
    const user = await choosePhotos('jpeg', 'jpeg');

    await user.press(await findButton('Remove photo 1'));

    expect(await findButton('Photo 1 of 1')).toBeVisible();
  });

  it('does not restore a photo that was removed while another was being prepared', async () => {
    const { services, user } = await renderScreen(InputScreen);
    services.photoPicker.queuePhoto();
    await user.press(await findButton('Take photo'));
    let resolvePick;
    services.photoPicker.choosePhotos = () => new Promise(resolve => (resolvePick = resolve));
    await user.press(await findButton('Gallery'));
    await user.press(await findButton('Remove photo 1'));

    const uri = services.fileStore.addCachedFile(buildFileBytes('jpeg'));
    await act(async () => resolvePick({ status: 'picked', files: [{ uri, name: null }] }));

    expect(await findButton('Photo 1 of 1')).toBeVisible();
  });

  it.each([
    ['Take photo', 'Camera access is off'],
    ['Gallery', 'Photo access is off'],
  ])('offers the settings when %s is denied', async (buttonName, noteTitle) => {
    const services = createFakeServices({ openSettings: jest.fn() });
    const { user } = await renderScreen(InputScreen, { services });
    services.photoPicker.queueStatus('denied');
    await user.press(await findButton(buttonName));

    await user.press(await findButton('Open settings'));

    expect(screen.getByText(noteTitle)).toBeVisible();
    expect(services.openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('PhotoGallery', () => {
  async function openViewer(services) {
    const { user } = await renderScreen(GalleryScreen, { services });
    await user.press(await findButton('Photo 1 of 2'));
    return user;
  }

  it('moves to the next photo in the viewer', async () => {
    const user = await openViewer(createFakeServices());

    await user.press(await findButton('Next photo'));

    expect(screen.getByRole('heading', { name: 'Photo 2 of 2' })).toBeVisible();
  });

  it('offers Retry when the download fails', async () => {
    const services = createFakeServices();
    const user = await openViewer(services);
    const retryButton = await findButton('Retry');
    services.fileTransfer.handleDownload = () => ({ status: 200 });

    await user.press(retryButton);

    expect(await screen.findByLabelText('Photo')).toBeVisible();
  });

  it('opens a viewed photo again with no download', async () => {
    const services = createFakeServices();
    services.fileTransfer.handleDownload = () => ({ status: 200 });
    await openViewer(services);
    await screen.findByLabelText('Photo');
    screen.unmount();
    const downloadCount = services.fileTransfer.downloads.length;

    await openViewer(services);

    expect((await screen.findByLabelText('Photo')).props.source.uri).toContain('file-1-original');
    expect(services.fileTransfer.downloads).toHaveLength(downloadCount);
  });
});
