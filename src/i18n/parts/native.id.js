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
    stopReasons: {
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
  about: {
    title: 'Tentang',
    appName: 'Dayfolio',
    version: 'Versi {version}',
    dataTitle: 'Tempat data Anda disimpan',
    dataMessage:
      'Profil, laporan, lampiran, dan catatan Anda hanya disimpan di ponsel ini. Tidak ada akun atau server, dan data tidak disertakan dalam cadangan awan ponsel. Mencopot Dayfolio akan menghapusnya, jadi buat cadangan secara rutin dan simpan di tempat lain.',
    networkTitle: 'Kapan jaringan digunakan',
    networkMessage:
      'Laporan, PDF, dan pemindaian teks berfungsi tanpa internet. Catatan suara dikenali di ponsel jika model suara untuk bahasa Anda terpasang. Jika tidak, layanan suara ponsel dapat mengirim audio ke Apple atau Google.',
  },
};
