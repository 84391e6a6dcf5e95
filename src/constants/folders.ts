export const FOLDER_COLORS = [
  { name: 'Blue', value: '#3E7BFA' },
  { name: 'Teal', value: '#14A3A3' },
  { name: 'Violet', value: '#8B5CF6' },
  { name: 'Pink', value: '#E056A0' },
  { name: 'Orange', value: '#F0803C' },
  { name: 'Gold', value: '#B08A12' },
  { name: 'Olive', value: '#5FA030' },
  { name: 'Slate', value: '#6B7A99' },
] as const;

/** The ids are fixed, so a merge between two phones matches these folders even after a rename. */
export const BUILT_IN_FOLDERS = [
  { id: '6f1d2c3a-0b7e-4c51-9a10-000000000001', name: 'Work', color: FOLDER_COLORS[0].value },
  { id: '6f1d2c3a-0b7e-4c51-9a10-000000000002', name: 'Health', color: FOLDER_COLORS[1].value },
] as const;
