import { setImmediate } from 'node:timers/promises';
import { convertHtmlToText } from '@weeklane/domain';
import { assertEventCount } from '../assertEventCount';
import type { ImportWarnings } from '../ImportWarnings';
import { createZoneResolver } from '../zones/createZoneResolver';
import { parseEvent, type IcsEvent } from './parseEvent';
import { readCalendarTexts } from './readCalendarTexts';
import { splitCalendar } from './splitCalendar';

function countEventComponents(text: string): number {
  return text.match(/BEGIN:VEVENT/gi)?.length ?? 0;
}

/** Finds the title of an event that could not be parsed. */
function findRawSummary(lines: string[]): string {
  return lines.find((line) => /^SUMMARY[;:]/i.test(line))?.replace(/^[^:]*:|\\/g, '') ?? '';
}

function reportFileProblems(text: string, warnings: ImportWarnings): void {
  if (!/^END:VCALENDAR/im.test(text)) {
    warnings.addFileWarning('The file stops early, so some events may be missing. Export your calendar again.');
  }
  if (/^BEGIN:(VTODO|VJOURNAL)/im.test(text)) {
    warnings.addFileWarning('Left out the file’s to-dos and journal entries: only events are imported.');
  }
}

/** Returns every readable VEVENT of an uploaded file, and reports the others in `warnings`. */
export async function parseCalendarFile(
  content: Buffer,
  accountTimeZone: string,
  warnings: ImportWarnings,
): Promise<IcsEvent[]> {
  const texts = await readCalendarTexts(content);
  assertEventCount(texts.reduce((eventCount, text) => eventCount + countEventComponents(text), 0));

  const events: IcsEvent[] = [];
  for (const text of texts) {
    const sections = splitCalendar(text);
    reportFileProblems(text, warnings);
    const resolveZone = createZoneResolver(sections.timeZones, accountTimeZone);
    const hasHtmlDescriptions = /^PRODID:-\/\/Google Inc/m.test(text);

    for (const lines of sections.events) {
      // Lets the server answer other requests during a large import.
      await setImmediate();
      const event = parseEvent(lines, resolveZone);
      if (event) {
        events.push(hasHtmlDescriptions ? { ...event, description: convertHtmlToText(event.description) } : event);
      } else {
        warnings.addEventWarning('unreadable', findRawSummary(lines));
      }
    }
  }
  return events;
}
