import { listOccurrences } from '@/lib/routines/occurrences';

import { buildRoutine } from '../../support/builders';

// Prints the dates of a daily routine and the UTC offset change between the arguments. Jest cannot change TZ, so this runs as a process.
const [startDate, endDate] = process.argv.slice(2);
const routine = buildRoutine({ startDate: '2026-01-01', materializedThroughDate: '2026-01-01' });
const dates = listOccurrences([routine], [], { startDate, endDate }).map((task) => task.date);
const offsets = [startDate, endDate].map((date) => new Date(`${date}T12:00`).getTimezoneOffset());
console.log(JSON.stringify({ dates, offsetChangeMin: Math.abs(offsets[0] - offsets[1]) }));
