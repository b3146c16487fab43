export const SAMPLE_NOTES = [
  {
    source: 'voice',
    title: 'Coordination meeting',
    body: 'Each section sends its asset list by Thursday. The archive room closes on Friday afternoon for shelving. Mr. Bambang asks for the attendance recap one day earlier.',
  },
  {
    source: 'typed',
    title: 'Supplies to order',
    body: '10 reams of F4 paper\n2 toner cartridges\n25 archive boxes',
  },
  {
    source: 'scan',
    title: 'Circular on monthly reports',
    body: 'CIRCULAR No. 800/214\nAll staff submit their signed monthly work report by the fifth working day of the following month. The file must be a PDF of at most 5 MB.',
  },
  {
    source: 'voice',
    title: 'Idea for the front desk',
    body: 'Put a checklist of required documents next to the queue, so that visitors can check their folder before their turn.',
  },
  {
    source: 'typed',
    title: 'Steps for certifying copies',
    body: 'Compare the copy with the original\nStamp and number every page\nRecord the number in the register',
  },
  {
    source: 'scan',
    title: 'Records workshop invitation',
    body: 'You are invited to a workshop on digital records management in the second-floor hall, from 09:00 to 12:00. Please bring a laptop and your assignment letter.',
  },
];
