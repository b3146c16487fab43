export default {
  errors: {
    DIRECTORY_UNAVAILABLE: 'Dayfolio tidak dapat membuka folder ini. Pilih foldernya lagi.',
  },
  automaticBackup: {
    title: 'Cadangan otomatis',
    off: 'Nonaktif',
    modes: { on: 'Aktif', paused: 'Dijeda sampai folder dipilih lagi' },
    directory: 'Folder: {name}',
    runBackup: 'Cadangkan',
    upToDate: 'Cadangan sudah mutakhir',
    disable: 'Nonaktifkan',
    disableTitle: 'Nonaktifkan cadangan otomatis?',
    disableMessage: 'Cadangan yang sudah ada di folder tidak dihapus.',
    otherTitle: 'Folder ini berisi cadangan sebelumnya',
    otherMessage:
      'Cadangan itu berasal dari pemasangan Dayfolio yang lain, terakhir diperbarui {dateTime}. Isinya tidak akan diubah dan dapat dipulihkan kapan saja.',
    guideTitle: 'Cara kerja',
    guide: {
      schedule:
        'Pilih folder sekali saja, misalnya Dokumen. Dayfolio lalu mencadangkan setiap perubahan ke sana, dan tiap foto hanya disalin satu kali.',
      temporaryAccess:
        'Di ponsel ini, izin folder berakhir saat Dayfolio ditutup. Pilih lagi folder yang sama untuk menambahkan data baru; Riwayat akan mengingatkan Anda.',
      retention: 'Anda dapat kembali ke 7 hari dan 6 bulan terakhir yang memiliki cadangan.',
      location:
        'Folder tetap ada meski Dayfolio dihapus, tetapi folder di ponsel ini ikut hilang bersama ponselnya. Simpan juga salinan di tempat lain.',
      privacy:
        'Siapa pun yang dapat membuka folder itu dapat membaca cadangannya. Foto asli dapat memuat lokasi pengambilannya.',
    },
    failedTitle: 'Cadangan otomatis gagal',
    failures: {
      directoryUnavailable:
        'Foldernya sudah dihapus, atau Dayfolio tidak lagi diizinkan memakainya. Pilih folder lagi.',
      storageFull: 'Penyimpanan penuh. Kosongkan sebagian ruang, lalu cadangkan lagi.',
      writeFailed:
        'Cadangan tidak dapat ditulis ke folder. Cadangkan lagi, dan pilih folder lain jika masih gagal.',
      textTooLarge:
        'Cadangan memuat paling banyak 100 MB teks. Hapus catatan panjang, lalu cadangkan lagi.',
      recordInvalid:
        'Salah satu entri Anda tidak lolos pemeriksaan cadangan. Cadangan sebelumnya tetap ada. Perbarui Dayfolio, lalu cadangkan lagi.',
    },
  },
  backupNotices: {
    offer: 'Laporan Anda hanya ada di aplikasi ini. Pilih folder untuk cadangan otomatis.',
    overdue: 'Perubahan Anda sejak {date} belum dicadangkan.',
    paused: 'Pilih lagi folder cadangan untuk menambahkan perubahan sejak {date}.',
    unfinished: 'Perubahan Anda sejak {date} belum masuk ke cadangan otomatis.',
    monthly:
      'Jika ponsel hilang, folder di dalamnya ikut hilang. Kirim juga cadangan ke tempat lain.',
    dismiss: 'Nanti saja',
  },
  backup: {
    allPeriods: 'Semua',
    attachmentSize: 'Lampiran {size}',
    lastPeriodBackup: '{text} (hanya {period})',
    locationWarning: 'Foto asli dapat memuat lokasi pengambilannya.',
    noSpaceMessage:
      'Penyimpanan penuh: cadangan ini memerlukan {size}. Tanpa lampiran hanya perlu {reducedSize}, tetapi foto dan PDF Anda tidak dapat dipulihkan darinya.',
    savingHint: 'Tunggu sampai berkas tersimpan.',
    sentTitle: 'Apakah berkas sudah terkirim?',
    sentMessage: 'Berkas baru dihitung sebagai cadangan jika sudah tersimpan di luar Dayfolio.',
    sent: 'Sudah terkirim',
    notSent: 'Belum',
    failures: {
      STORAGE_FULL: 'Penyimpanan penuh. Kosongkan sebagian ruang, lalu coba lagi.',
      UNEXPECTED: 'Berkas tidak dapat ditulis. Coba lagi.',
    },
    create: 'Buat cadangan',
    cancelledTitle: 'Cadangan tidak dibuat',
    cancelledMessage:
      'Cadangan adalah satu berkas berisi profil, laporan, lampiran, dan catatan Anda.',
    largeTitle: 'Cadangan ini lebih besar dari 200 MB',
    largeMessage:
      'Ukurannya {size} dengan lampiran, dan mungkin terlalu besar untuk dikirim. Tanpa lampiran ukurannya {reducedSize}, tetapi foto dan PDF Anda tidak dapat dipulihkan darinya.',
    withAttachments: 'Sertakan lampiran',
    withoutAttachments: 'Tanpa lampiran',
    readyTitle: 'Cadangan Anda sudah siap',
    readyMessage:
      'Bagikan atau simpan sekarang, dan simpan salinannya di luar ponsel ini. Siapa pun yang memiliki berkas ini dapat membacanya.',
    attachmentsOmitted: 'Foto dan PDF tidak ada dalam cadangan ini.',
    missingTitle: {
      one: '{count} lampiran sudah tidak ada di ponsel dan tidak disertakan',
      other: '{count} lampiran sudah tidak ada di ponsel dan tidak disertakan',
    },
    leaveTitle: 'Keluar tanpa menyimpan cadangan?',
    leaveMessage: 'Berkas hanya tersimpan jika Anda membagikan atau menyimpannya.',
    leave: 'Keluar',
  },
  restore: {
    fromDirectory: 'Pulihkan dari folder',
    fromDirectoryHint: 'Muat cadangan otomatis',
    file: {
      title: 'Pilih berkas cadangan',
      choose: 'Pilih berkas',
      chooseAnother: 'Pilih berkas lain',
    },
    directory: {
      title: 'Pilih folder cadangan Anda',
      choose: 'Pilih folder',
      chooseAnother: 'Pilih folder lain',
      emptyTitle: 'Tidak ada cadangan di folder ini',
      emptyMessage:
        'Pilih folder yang namanya diawali “Dayfolio-backup”, atau folder yang memuatnya. Untuk satu berkas cadangan, gunakan Pulihkan dari JSON.',
      listTitle: 'Pilih cadangan',
      ownBackups: 'Ponsel ini',
      otherBackups: 'Pemasangan sebelumnya atau ponsel lain',
      newest: 'Terbaru',
      damagedSnapshots: {
        one: 'Cadangan {dateTimes} rusak. Ini adalah cadangan sebelumnya.',
        other: 'Cadangan {dateTimes} rusak. Ini adalah cadangan sebelumnya.',
      },
    },
    failures: {
      STORAGE_FULL: 'Penyimpanan penuh. Kosongkan sebagian ruang, lalu pulihkan lagi.',
      FILE_NOT_FOUND: 'Cadangan sudah tidak tersedia. Pilih lagi.',
      DIRECTORY_UNAVAILABLE: 'Folder sudah tidak tersedia. Pilih lagi.',
      UNEXPECTED: 'Cadangan tidak dapat dibaca atau disimpan. Coba lagi.',
    },
    periodTitle: 'Cadangan ini hanya mencakup {period}',
    periodMessage:
      'Sebaiknya pilih Gabungkan. Ganti semua juga akan menghapus pekerjaan Anda pada tanggal lain.',
    replacePeriodMessage:
      'Cadangan ini hanya mencakup {period}, sehingga {records} dari tanggal lain tidak akan kembali. Pilih Gabungkan untuk mempertahankannya.',
    lacksFiles:
      'Berkas ini bagian dari cadangan otomatis, yang lampirannya disimpan terpisah. Gunakan Pulihkan dari folder agar lampiran ikut pulih.',
    damagedTitle: {
      one: '{count} lampiran rusak atau hilang',
      other: '{count} lampiran rusak atau hilang',
    },
    moreDamaged: '• dan {count} lainnya',
    damagedMessage: 'Isi cadangan yang lain dapat dipulihkan. Belum ada data yang berubah.',
    restoreRest: 'Pulihkan sisanya',
    chooseMessage: 'Anda akan melihat isinya sebelum ada yang berubah.',
    failedTitle: 'Cadangan tidak dipulihkan',
    dataUnchanged: 'Data Anda tidak berubah.',
    contentTitle: 'Isi cadangan ini',
    createdAt: 'Dibuat {dateTime}',
    noAttachments: 'Cadangan ini tidak memiliki lampiran.',
    merge: 'Gabungkan',
    mergeHint:
      'Menambahkan yang belum ada di ponsel ini. Jika ada yang berbeda, Anda memilih mana yang dipakai.',
    replaceAll: 'Ganti semua',
    replaceAllHint: 'Menghapus data di ponsel ini dan menggantinya dengan isi cadangan.',
    replace: 'Ganti',
    replaceTitle: 'Ganti semua data?',
    replaceMessage:
      'Tindakan ini menghapus {records} dari ponsel ini, serta mengganti profil dan pengaturan Anda. Tindakan ini tidak dapat dibatalkan.',
    replaceEmptyMessage:
      'Tidak ada laporan atau catatan yang akan dihapus dari ponsel ini. Profil dan pengaturan dari cadangan akan digunakan.',
    replacedTitle: 'Cadangan dipulihkan',
    mergedTitle: 'Cadangan digabungkan',
    reminderPending: 'Pengingat harian aktif dalam cadangan, tetapi nonaktif di ponsel ini.',
    enableReminder: 'Aktifkan pengingat',
  },
  backupProgress: {
    loading: 'Mengumpulkan laporan Anda…',
    checking: 'Memeriksa folder…',
    copying: 'Menyalin lampiran…',
    measuring: 'Memeriksa ukuran…',
    writing: 'Menulis cadangan…',
    reading: 'Membaca berkas…',
    validating: 'Memeriksa cadangan…',
    staging: 'Memulihkan lampiran…',
    saving: 'Memulihkan laporan dan catatan…',
    finishing: 'Menyelesaikan…',
    hint: 'Biarkan Dayfolio terbuka sampai proses selesai.',
    leaveHint: 'Tunggu sampai selesai, atau tekan Batal.',
    comparing: 'Membandingkan dengan ponsel ini…',
  },
  backupRecords: {
    reports: 'Laporan',
    blocks: 'Kegiatan',
    attachments: 'Lampiran',
    notes: 'Catatan',
    list: '{items} dan {lastItem}',
    counts: {
      categories: { one: '{count} RHK', other: '{count} RHK' },
      reports: { one: '{count} laporan', other: '{count} laporan' },
      attachments: { one: '{count} lampiran', other: '{count} lampiran' },
      absences: { one: '{count} ketidakhadiran', other: '{count} ketidakhadiran' },
      notes: { one: '{count} catatan', other: '{count} catatan' },
    },
    categories: 'Rencana Hasil Kerja (RHK)',
    absences: 'Ketidakhadiran',
  },
  backupLocations: {
    profile: 'Profil',
    categories: 'RHK {number}',
    reports: 'Laporan {number}',
    blocks: 'kegiatan {number}',
    attachments: 'lampiran {number}',
    absences: 'Ketidakhadiran {number}',
    notes: 'Catatan {number}',
  },
  backupReasons: {
    fileEmpty: 'Berkas ini kosong. Salin atau unduh lagi.',
    notJson: 'Jenis berkas ini berbeda. Pilih berkas yang dibuat lewat Cadangkan ke JSON.',
    snapshotsDamaged: 'Cadangan ini rusak, dan tidak ada cadangan utuh sebelumnya di folder ini.',
    markerMissing: 'Berkas ini tidak dibuat lewat Cadangkan ke JSON.',
    encodingInvalid:
      'Teksnya rusak atau bukan UTF-8. Jika Anda mengubah berkas ini, simpan dengan pengodean UTF-8.',
    syntaxInvalid: 'Berkas tidak lengkap atau JSON-nya rusak. Salin atau unduh lagi.',
    versionTooNew:
      'Cadangan ini berasal dari Dayfolio versi lebih baru. Perbarui aplikasi untuk memulihkannya.',
    textTooLarge: 'Berkas ini berisi lebih dari 100 MB teks di luar lampirannya.',
    storedTextTooLarge:
      'Cadangan memuat paling banyak 100 MB teks. Hapus catatan panjang yang tidak diperlukan, lalu coba lagi.',
    recordInvalid: 'Entri ini tidak dapat dibaca.',
    fieldInvalid: '“{field}” tidak ada atau nilainya tidak valid.',
    employeeIdNumeric:
      '“{field}” tersimpan sebagai angka sehingga digitnya bisa hilang. Tulis nomor lengkapnya di dalam tanda kutip.',
    idDuplicated: '“id” entri ini muncul dua kali dalam berkas.',
    dateDuplicated: 'Berkas ini berisi laporan lain untuk tanggal yang sama.',
    endNotAfterStart: 'Jam selesai harus setelah jam mulai.',
    descriptionTooShort: 'Uraian kegiatan kurang dari 5 karakter.',
    attachmentTooLarge: 'Ukurannya lebih dari 15 MB.',
    attachmentCorrupt: 'Isinya rusak.',
    attachmentMissing: 'Berkasnya tidak ada.',
    tooMany: {
      blocks: 'Isinya lebih dari 20 kegiatan.',
      attachments: 'Isinya lebih dari 10 lampiran.',
    },
  },
  merge: {
    otherEmployeeTitle: 'Gabungkan cadangan orang lain?',
    otherEmployeeMessage:
      'Cadangan ini milik {backupEmployee}, sedangkan ponsel ini milik {localEmployee}. Laporannya akan tercampur dengan laporan Anda.',
    reviewTitle: 'Tinjau perbedaan',
    differenceCount: { one: '{count} data berbeda', other: '{count} data berbeda' },
    reviewHint: 'Pilih versi yang dipakai. Belum ada yang berubah sampai Anda menyelesaikannya.',
    reportHint:
      'Pilihan Anda menentukan tanggal, status, templat, dan data profil. Tidak ada kegiatan yang dihapus.',
    finalReportHint: {
      one: 'Laporan ini berstatus Final, dan cadangan berisi {count} kegiatan lain. Memilih cadangan akan menambahkannya tanpa menghapus kegiatan apa pun.',
      other:
        'Laporan ini berstatus Final, dan cadangan berisi {count} kegiatan lain. Memilih cadangan akan menambahkannya tanpa menghapus kegiatan apa pun.',
    },
    chooseAll: 'Pilih untuk semua',
    allLocal: 'Semua dari ponsel',
    allBackup: 'Semua dari cadangan',
    localVersion: 'Ponsel ini',
    backupVersion: 'Cadangan',
    newer: 'Lebih baru',
    changedAt: 'Diubah {dateTime}',
    target: 'Target: {target}',
    archived: 'Diarsipkan',
    finish: 'Selesaikan penggabungan',
    added: '{count} ditambahkan',
    skipped: '{count} dilewati',
    updated: '{count} diganti',
    changedDates: { one: '{count} hari berubah', other: '{count} hari berubah' },
    plannedOmissions: 'Tidak akan disertakan',
    omissions: 'Tidak disertakan',
    omission: '• {type} “{name}”: {reason}.',
    types: {
      categories: 'RHK',
      reports: 'Laporan',
      blocks: 'Kegiatan',
      attachments: 'Lampiran',
      absences: 'Ketidakhadiran',
      notes: 'Catatan',
    },
    reasons: {
      versionKept: 'versi di ponsel ini dipertahankan',
      reportFinal: 'laporan di ponsel ini berstatus Final',
      dateUsed: 'tanggal itu berisi pekerjaan hari lain di ponsel ini',
      blockElsewhere: 'di ponsel ini tercatat pada tanggal lain',
      attachmentCorrupt: 'isinya rusak di dalam cadangan',
      attachmentMissing: 'berkasnya tidak ada di cadangan',
      blockLimit: 'laporan akan berisi lebih dari 20 kegiatan',
      attachmentLimit: 'kegiatan akan berisi lebih dari 10 lampiran',
    },
  },
};
