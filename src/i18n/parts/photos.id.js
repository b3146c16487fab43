export default {
  attachments: {
    title: 'Bukti Dukung',
    count: '{count} dari {limit} terlampir',
    hint: 'Maksimal 10 foto atau PDF, masing-masing 15 MB.',
    addPhoto: 'Tambah foto',
    takePhoto: 'Ambil foto',
    addPdf: 'Tambah PDF',
    importing: 'Menambahkan berkas…',
    pickerInterrupted: 'Dayfolio tertutup sebelum berkas Anda ditambahkan. Tambahkan lagi.',
    unreadable: 'Berkas rusak atau dilindungi kata sandi. Berkas tetap terlampir.',
    remove: 'Hapus {fileName}',
    refusedTitle: {
      one: '{count} berkas tidak ditambahkan',
      other: '{count} berkas tidak ditambahkan',
    },
    removed: '{fileName} dihapus',
    fullPage: 'Cetak satu halaman penuh',
    fullPageHint: 'Untuk surat dan daftar hadir',
  },
};
