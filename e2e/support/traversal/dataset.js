export const LONG_FILE_NAME = 'Attendance-list-of-the-quarterly-coordination-meeting-2026.pdf';
const LONG_PROFILE = {
  fullName: 'Raden Ayu Kusumaningtyas Purbaningrum Wiryodiningrat, S.Pd., M.M.',
  employeeId: '199004122015032007',
  position: 'Senior Analyst of Regional Education Policy and Planning',
  unit: 'Subdivision of General Affairs and Personnel',
};
export const TRAVERSAL_DATASET = {
  profile: LONG_PROFILE,
  settings: { reminderEnabled: true },
  categories: [
    {
      id: 'letters',
      name: 'Orderly administration of the incoming and outgoing correspondence of the office',
      targetQty: 1200,
      targetUnit: 'letters',
    },
    { name: 'Census', isArchived: true },
  ],
  absences: [
    { kind: 'permission', startDate: '2026-10-02', endDate: '2026-10-05', remark: 'Family event' },
  ],
  reports: [
    { date: '2026-10-09', status: 'final' },
    { date: '2026-10-12', status: 'final' },
    {
      date: '2026-10-14',
      blocks: [
        {
          description: 'Register incoming letters',
          endTime: '09:30',
          output: 'Letter register',
          outputQty: 24,
          outputUnit: 'letters',
          categoryId: 'letters',
          photoCount: 2,
          pdfFileNames: [LONG_FILE_NAME],
        },
        { description: `Review https://example.org/${'regulation'.repeat(8)}` },
      ],
    },
  ],
  notes: [
    {
      title: 'Minutes of the coordination meeting with the school principals',
      body: 'The inventory is due on Friday.',
      source: 'voice',
    },
    { title: 'Circular 14/2026', body: 'Reports are due on the fifth.', source: 'scan' },
  ],
};
