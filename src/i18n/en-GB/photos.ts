export const photos = {
  take: 'Take photo',
  gallery: 'Gallery',
  photo: 'Photo',
  viewer: 'Photo viewer',
  position: 'Photo {{position}} of {{total}}',
  previous: 'Previous photo',
  next: 'Next photo',
  remove: 'Remove photo {{position}}',
  formClosed: 'The form closed before your attachment was ready, so it wasn’t added.',
  limitReached: 'That’s the limit of {{maxCount}} photos. Remove one to add another.',
  notSaved: 'The full-size photo will load when you have signal.',
  sources: {
    camera: {
      deniedTitle: 'Camera access is off',
      deniedMessage:
        'Pitchwarden needs the camera to take photos as evidence. Allow it in settings, or carry on without a photo.',
      failed: 'The camera didn’t return a photo. Try again, or choose one instead.',
    },
    library: {
      deniedTitle: 'Photo access is off',
      deniedMessage:
        'Pitchwarden needs access to attach the photos you choose. Allow it in settings, or carry on without a photo.',
      failed: 'Your photos couldn’t be opened. Try again, or take a new one.',
    },
    files: {
      deniedTitle: 'File access is off',
      deniedMessage:
        'Pitchwarden needs access to attach the file you choose. Allow it in settings.',
      failed: 'That file couldn’t be opened. Try again, or choose another.',
    },
  },
  errors: {
    photo: {
      unreadable: 'That photo is empty or couldn’t be read. Take it again.',
      tooLarge: 'That photo is over 20 MB. Take it again, or choose a smaller one.',
      unsupported: 'Photos must be JPEG or PNG. Take a new one, or choose another.',
    },
    document: {
      unreadable: 'That file is empty or couldn’t be read. Choose another.',
      tooLarge: 'That file is over 20 MB. Choose a smaller one.',
      unsupported: 'Files must be PDF, JPEG or PNG. Choose another.',
    },
  },
} as const;
