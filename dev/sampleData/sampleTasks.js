function defineTask(description, points, output, outputQty = null, outputUnit = null) {
  return { description, implementationPoints: points.join('\n'), output, outputQty, outputUnit };
}

const BRIEFING = defineTask(
  'Attend the morning briefing',
  ['Report on open tasks', 'Note the priorities for the day'],
  'Daily task list',
);
const INCOMING_MAIL = defineTask(
  'Register incoming letters',
  ['Record each letter in the register', 'Attach a routing slip', 'Forward to the head of section'],
  'Letters registered',
  12,
  'letters',
);
const SERVICE_DESK = defineTask(
  'Serve visitors at the front desk',
  ['Check that documents are complete', 'Certify copies of diplomas'],
  'Requests handled',
  8,
  'requests',
);
const COORDINATION_MEETING = {
  ...defineTask(
    'Take minutes at the coordination meeting',
    ['Prepare the room and the attendance list', 'Record decisions and deadlines'],
    'Meeting minutes',
    1,
    'document',
  ),
  pdfFileNames: ['Meeting minutes.pdf'],
};
const LEAVE_REQUESTS = defineTask(
  'Verify staff leave requests',
  ['Compare each request with the leave balance', 'Prepare the approval forms'],
  'Requests verified',
  4,
  'requests',
);
const OUTGOING_MAIL = defineTask(
  'Draft outgoing letters',
  ['Draft replies from the routing notes', 'Number the letters after signature'],
  'Letters ready to send',
  3,
  'letters',
);
const ATTENDANCE_RECAP = defineTask(
  'Compile the weekly attendance recap',
  ['Export the attendance log', 'Confirm absences with each section'],
  'Attendance recap',
  1,
  'report',
);
const ARCHIVING = defineTask(
  'Scan and file personnel records',
  ['Scan the originals', 'Label the folders and shelve them by number'],
  'Records archived',
  15,
  'files',
);

/** The blocks of a working day. Each slot cycles through its `tasks` from Monday on. */
export const TIME_SLOTS = [
  { startTime: '07:30', endTime: '08:00', tasks: [BRIEFING] },
  { startTime: '08:00', endTime: '10:00', tasks: [INCOMING_MAIL] },
  {
    startTime: '10:00',
    endTime: '12:00',
    tasks: [SERVICE_DESK, LEAVE_REQUESTS, COORDINATION_MEETING],
    photoCount: 1,
  },
  {
    startTime: '13:00',
    endTime: '14:30',
    tasks: [OUTGOING_MAIL, OUTGOING_MAIL, SERVICE_DESK, OUTGOING_MAIL, ATTENDANCE_RECAP],
  },
  { startTime: '14:30', endTime: '16:00', tasks: [ARCHIVING], photoCount: 1 },
];
