export default {
  dictation: {
    title: 'Catatan suara',
    record: 'Rekam',
    stop: 'Berhenti',
    editText: 'Jadikan catatan',
    idleHint: 'Tekan Rekam lalu bicara',
    limitHint:
      'Ucapan Anda muncul di sini. Perekaman berhenti setelah 10 menit, atau setelah hening 60 detik.',
    listening: 'Mendengarkan…',
    consent: {
      title: 'Izinkan pengenalan suara daring?',
      message:
        'Untuk menuliskan ucapan Anda, ponsel ini dapat mengirim audio ke layanan suaranya, misalnya milik Google atau Apple. Izin ini dapat dicabut di Profil.',
      allow: 'Izinkan',
      decline: 'Nanti saja',
    },
    stopReasons: {
      consentDeclined: {
        title: 'Tidak ada yang direkam',
        message:
          'Untuk mendikte di ponsel ini, tekan Rekam lalu izinkan pengenalan suara daring. Anda juga dapat mengetik teksnya.',
      },
      user: {
        title: 'Tidak ada suara yang terdengar',
        message: 'Tekan Rekam lalu bicara di dekat ponsel.',
      },
      silence: {
        title: 'Perekaman berhenti setelah hening 60 detik',
        message: 'Tekan Rekam untuk melanjutkan.',
      },
      maxDuration: {
        title: 'Perekaman berhenti setelah 10 menit',
        message: 'Teks Anda tetap ada. Tekan Rekam untuk melanjutkan.',
      },
      permissionDenied: {
        title: 'Akses mikrofon nonaktif',
        message:
          'Dayfolio memerlukan mikrofon dan pengenalan suara untuk mengubah ucapan menjadi teks. Izinkan di pengaturan, lalu coba lagi.',
      },
      unavailable: {
        title: 'Pengenalan suara tidak tersedia di perangkat ini',
        message: 'Pastikan fitur dikte aktif di pengaturan ponsel, atau ketik catatan Anda.',
      },
      network: {
        title: 'Pengenalan suara memerlukan koneksi di perangkat ini',
        message: 'Teks Anda tetap ada. Sambungkan ke internet lalu tekan Rekam untuk melanjutkan.',
      },
      languageUnsupported: {
        title: 'Perangkat ini tidak dapat mengenali ucapan berbahasa Indonesia',
        message: 'Tambahkan bahasanya di pengaturan suara ponsel, atau ganti bahasa di Profil.',
      },
      interrupted: {
        title: 'Perekaman terputus',
        message: 'Teks Anda tetap ada. Tekan Rekam untuk melanjutkan.',
      },
    },
  },
  settings: {
    allowsOnlineSpeech: 'Pengenalan suara daring',
    allowsOnlineSpeechHint: 'Audio dikte boleh dikirim ke luar ponsel',
  },
  about: {
    title: 'Tentang',
    appName: 'Dayfolio',
    version: 'Versi {version}',
    dataTitle: 'Tempat data Anda disimpan',
    dataMessage:
      'Profil, laporan, lampiran, dan catatan Anda hanya disimpan di ponsel ini. Tidak ada akun atau server, dan data tidak disertakan dalam cadangan awan ponsel. Mencopot Dayfolio akan menghapusnya, jadi buat cadangan secara rutin dan simpan di tempat lain.',
    networkTitle: 'Kapan jaringan digunakan',
    networkMessage: {
      android:
        'Dayfolio tidak memiliki izin akses internet. Laporan, PDF, dan pemindaian teks berfungsi tanpa internet. Berkas hanya keluar dari ponsel jika Anda membagikannya atau menyimpannya di tempat lain.',
      ios: 'Laporan, PDF, dan pemindaian teks berfungsi tanpa internet, dan Dayfolio tidak mengirimnya ke mana pun. Pemindaian memakai ML Kit dari Google, yang mengirim statistik penggunaan ke Google, seperti model ponsel dan ID instalasi, tetapi bukan gambar atau teks Anda. Pengiriman ini tidak dapat dimatikan.',
    },
    speechTitle: 'Dikte',
    speechMessage: {
      android:
        'Ucapan dikenali di ponsel jika model untuk bahasa Anda terpasang. Jika tidak, audio dapat dikirim ke layanan suara ponsel, misalnya milik Google. Dayfolio meminta izin lebih dulu, dan izin itu dapat dicabut di Profil.',
      ios: 'Ucapan dikenali di ponsel jika memungkinkan. Jika tidak, audio dikirim ke Apple. Dayfolio tidak dapat memastikannya sebelum merekam, jadi meminta izin lebih dulu. Izin itu dapat dicabut di Profil.',
    },
  },
};
