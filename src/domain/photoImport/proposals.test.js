import { createProposal, editProposal, parseProposal } from './proposals';

test.each([
  ['Register the incoming letters of the week', 15],
  ['Register incoming letters', 15],
  ['Inspect the flood site', null],
])('the description %j has the suggested quantity %s', (description, expectedQty) => {
  const block = {
    startTime: '08:00',
    endTime: '09:00',
    description: 'Register the incoming letters',
    outputQty: 15,
  };
  const proposal = createProposal({ id: 'a', date: '2026-10-13', block, decimalSeparator: '.' });

  const { content } = parseProposal(editProposal(proposal, () => ({ description })));

  expect(content.outputQty).toBe(expectedQty);
});
