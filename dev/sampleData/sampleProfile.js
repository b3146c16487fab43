/** A fictional civil servant. */
export const SAMPLE_PROFILE = {
  fullName: 'Sari Puspita Anggraini',
  employeeId: '199004122015032007',
  position: 'Administrative Officer',
  unit: 'General Affairs, Regional Education Office',
  supervisorName: 'Bambang Prasetyo',
  supervisorEmployeeId: '197608212002121003',
  supervisorPosition: 'Head of General Affairs',
  city: 'Semarang',
};
