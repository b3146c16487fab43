export default {
  dictation: {
    title: 'Voice note',
    record: 'Record',
    stop: 'Stop',
    editText: 'Edit as note',
    idleHint: 'Press Record and speak',
    limitHint:
      'Your words appear here. Recording stops after 10 minutes, or after 60 seconds of silence.',
    listening: 'Listening…',
    stopReasons: {
      user: { title: 'Nothing was heard', message: 'Press Record and speak close to the phone.' },
      silence: {
        title: 'Recording stopped after 60 seconds of silence',
        message: 'Press Record to continue.',
      },
      maxDuration: {
        title: 'Recording stopped after 10 minutes',
        message: 'Your text is kept. Press Record to continue.',
      },
      permissionDenied: {
        title: 'Microphone access is off',
        message:
          'Dayfolio needs the microphone and speech recognition to turn your speech into text. Allow them in settings, then try again.',
      },
      unavailable: {
        title: 'Speech recognition not available on this device',
        message: 'Check that dictation is switched on in your phone’s settings, or type the note.',
      },
      network: {
        title: 'Speech recognition needs a connection on this device',
        message: 'Your text is kept. Connect to the internet and press Record to continue.',
      },
      languageUnsupported: {
        title: 'This device cannot recognize speech in English',
        message: 'Add the language to your phone’s speech settings, or change it under Profile.',
      },
      interrupted: {
        title: 'Recording was interrupted',
        message: 'Your text is kept. Press Record to continue.',
      },
    },
  },
  about: {
    title: 'About',
    appName: 'Dayfolio',
    version: 'Version {version}',
    dataTitle: 'Where your data is kept',
    dataMessage:
      'Your profile, reports, attachments and notes are stored only on this phone. There is no account and no server, and they are left out of the phone’s cloud backup. Uninstalling Dayfolio deletes them, so make a backup regularly and keep it somewhere else.',
    networkTitle: 'When the network is used',
    networkMessage:
      'Reports, PDFs and text scanning work offline. Voice notes are recognized on the phone when it has the speech model for your language. Otherwise the phone’s speech service may send the audio to Apple or Google.',
  },
};
