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
    consent: {
      title: 'Allow online speech recognition?',
      message:
        'To write down what you say, this phone may send the audio to its speech service, such as Google’s or Apple’s. You can withdraw this in Profile.',
      allow: 'Allow',
      decline: 'Not now',
    },
    stopReasons: {
      consentDeclined: {
        title: 'Nothing was recorded',
        message:
          'To dictate on this phone, press Record and allow online speech recognition. You can also type the text.',
      },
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
  settings: {
    allowsOnlineSpeech: 'Online speech recognition',
    allowsOnlineSpeechHint: 'Lets dictated audio leave this phone',
  },
  about: {
    title: 'About',
    appName: 'Dayfolio',
    version: 'Version {version}',
    dataTitle: 'Where your data is kept',
    dataMessage:
      'Your profile, reports, attachments and notes are stored only on this phone. There is no account and no server, and they are left out of the phone’s cloud backup. Uninstalling Dayfolio deletes them, so make a backup regularly and keep it somewhere else.',
    networkTitle: 'When the network is used',
    networkMessage: {
      android:
        'Dayfolio has no permission to use the internet. Reports, PDFs and text scanning work offline. A file leaves the phone only when you share it or save it somewhere else.',
      ios: 'Reports, PDFs and text scanning work offline, and Dayfolio sends none of them anywhere. Scanning uses Google’s ML Kit, which sends Google usage statistics, such as the phone model and an installation ID, but not your images or text. This cannot be switched off.',
    },
    speechTitle: 'Dictation',
    speechMessage: {
      android:
        'Speech is recognized on the phone when it has the model for your language. Otherwise the phone’s speech service, such as Google’s, may receive the audio. Dayfolio asks you first, and you can withdraw this in Profile.',
      ios: 'Speech is recognized on the phone where possible, and otherwise by Apple, which then receives the audio. Dayfolio cannot tell which in advance, so it asks you first. You can withdraw this in Profile.',
    },
  },
};
