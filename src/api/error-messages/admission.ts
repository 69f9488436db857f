import type { ApiError } from '../api-error';
import type { ErrorMessages } from './types';

/** An error in a roster file has one field, such as `rows.12`. */
function getRowNumber({ fields }: ApiError) {
  return Object.keys(fields)[0]?.replace('rows.', '');
}

export const admissionMessages = {
  application_already_decided: 'This application has already been decided.',
  roster_not_text: (error) =>
    `We can’t read the text in row ${getRowNumber(error)}. In your spreadsheet app, save the file as “CSV UTF-8” and choose it again.`,
  roster_header_missing: 'We can’t find a column headed “Email”. Add that heading above the addresses.',
  roster_column_repeated: (error) =>
    `Row ${getRowNumber(error)} has two headings for the same thing. Rename or delete one of the columns.`,
  roster_quote_misplaced: (error) =>
    `Row ${getRowNumber(error)} has a stray quotation mark. Remove it and choose the file again.`,
  roster_too_large: 'A file can have up to 50,000 rows and 10 MB. Split it, and import the parts one by one.',
} satisfies ErrorMessages;
