interface CalendarSections {
  /** The content lines of each VEVENT. */
  events: string[][];
  /** The content lines of each VTIMEZONE. */
  timeZones: string[][];
}

/** Bounds the cost of parsing one line. Every value that is this long exceeds its field's limit and is reported. */
const MAX_LINE_LENGTH = 100_000;

/** Other properties are dropped unparsed: Apple writes raw line breaks and quotes in some, which ical.js rejects. */
const PARSED_PROPERTY_NAMES = new Set([
  ...['BEGIN', 'END', 'UID', 'SEQUENCE', 'STATUS', 'SUMMARY', 'DESCRIPTION', 'LOCATION', 'URL', 'COLOR'],
  ...['DTSTART', 'DTEND', 'DURATION', 'X-MICROSOFT-CDO-ALLDAYEVENT', 'ACTION', 'TRIGGER'],
  ...['RRULE', 'RDATE', 'EXRULE', 'EXDATE', 'RECURRENCE-ID', 'TZID', 'TZOFFSETFROM', 'TZOFFSETTO'],
]);

/** Corrects two deviations from RFC 5545: spaces in a rule, and VALUE=DATE on a value that has a time of day. */
function normalizeLine(propertyName: string, line: string): string {
  if (propertyName === 'RRULE') {
    return line.replaceAll(' ', '').toUpperCase();
  }
  return line.replace(/^([\w-]+);VALUE=DATE(?=:\d{8}T(?!000000))/, '$1');
}

function* generateParsedLines(text: string): Generator<string> {
  let propertyName = '';
  for (const [rawLine] of text.matchAll(/\S[^\r\n]*/g)) {
    const line = rawLine.slice(0, MAX_LINE_LENGTH).trimEnd();
    // A line without a name belongs to the previous property.
    propertyName = /^[\w-]+(?=[;:])/.exec(line)?.[0].toUpperCase() ?? propertyName;
    if (PARSED_PROPERTY_NAMES.has(propertyName)) {
      yield normalizeLine(propertyName, line);
    }
  }
}

/** Splits unfolded text into components that are parsed separately, so that a syntax error affects only one. */
export function splitCalendar(text: string): CalendarSections {
  const sections: CalendarSections = { events: [], timeZones: [] };
  let componentLines: string[] | null = null;
  for (const line of generateParsedLines(text)) {
    if (/^BEGIN:VEVENT$/i.test(line)) {
      componentLines = [];
      sections.events.push(componentLines);
    } else if (/^BEGIN:VTIMEZONE$/i.test(line)) {
      componentLines = [];
      sections.timeZones.push(componentLines);
    }
    componentLines?.push(line);
    if (/^END:(VEVENT|VTIMEZONE)$/i.test(line)) {
      componentLines = null;
    }
  }
  return sections;
}
