import type { ProblemWording } from '../problems/wording';

export const importProblems = {
  import_wrong_type: {
    status: 415,
    en: 'This is not an .xlsx or CSV file. Save it from the spreadsheet as one of those, without a password.',
    nb: 'Dette er ikke en .xlsx- eller CSV-fil. Lagre den fra regnearket som en av dem, uten passord.',
  },
  import_unreadable: {
    en: 'The workbook is damaged. Open it in the spreadsheet and save it again.',
    nb: 'Arbeidsboken er skadet. Åpne den i regnearket og lagre den på nytt.',
  },
  import_open_quote: {
    en: 'A quotation mark on row {row} is not closed where the cell ends. Correct it, or save the file as .xlsx.',
    nb: 'Et anførselstegn på rad {row} er ikke lukket der cellen slutter. Rett det, eller lagre filen som .xlsx.',
  },
  import_too_large: {
    status: 413,
    en: 'The file holds far more than a list of contracts. Copy the list to a new workbook.',
    nb: 'Filen inneholder langt mer enn en liste over lærekontrakter. Kopier listen til en ny arbeidsbok.',
  },
  import_too_many_rows: {
    status: 413,
    en: 'The file has more than 10,000 rows. Split it in several.',
    nb: 'Filen har mer enn 10 000 rader. Del den opp.',
  },
  import_empty: { en: 'The file is empty.', nb: 'Filen er tom.' },
  import_unknown_sheet: {
    en: 'The workbook has no filled sheet of that name.',
    nb: 'Arbeidsboken har ikke noe utfylt ark med det navnet.',
  },
  import_several_sheets: {
    en: 'Several sheets hold contracts: {names}. Choose one, and import the others afterwards.',
    nb: 'Flere ark har lærekontrakter: {names}. Velg ett, og importer de andre etterpå.',
  },
  import_no_rows: { en: 'There are no rows under the headings.', nb: 'Det er ingen rader under overskriftene.' },
  import_column_missing: {
    en: 'No column is read as "{en}". Add it to the file, or choose which column holds it.',
    nb: 'Ingen kolonne leses som «{nb}». Legg den til i filen, eller velg hvilken kolonne det gjelder.',
  },
  import_column_twice: {
    en: 'Columns {first} and {second} are read as the same thing. Read one as something else, or ignore it.',
    nb: 'Kolonne {first} og {second} leses som det samme. Les den ene som noe annet, eller utelat den.',
  },
  import_row_too_long: {
    en: 'The row has more cells than there are headings, so its values may have shifted.',
    nb: 'Raden har flere celler enn det er overskrifter, så verdiene kan ha forskjøvet seg.',
  },
  import_not_a_contract: {
    en: 'The row holds too little to be a contract. Fill it in, or remove it if it is a sum or a remark.',
    nb: 'Raden har for lite til å være en lærekontrakt. Fyll den ut, eller fjern den hvis den er en sum eller merknad.',
  },
  import_formula_error: { en: 'The cell holds an error from a formula.', nb: 'Cellen har en feil fra en formel.' },
  import_broken_letters: {
    en: 'Some letters are damaged. Correct them, or save the file as .xlsx.',
    nb: 'Noen bokstaver er ødelagt. Rett dem, eller lagre filen som .xlsx.',
  },
  import_ambiguous_date: {
    en: 'Either the day or the month may come first. Choose which, or write the date as 01.08.2026.',
    nb: 'Både dag og måned kan stå først. Velg hvilken, eller skriv datoen som 01.08.2026.',
  },
  import_number_as_date: {
    en: 'This number can mean several dates. Format the cell as a date, or write it as 01.08.2026.',
    nb: 'Tallet kan bety flere datoer. Formater cellen som dato, eller skriv den som 01.08.2026.',
  },
  import_not_months: {
    en: 'Give a whole number of months, such as 6.',
    nb: 'Oppgi et helt antall måneder, for eksempel 6.',
  },
  import_not_trial: {
    en: 'Give the last day of the trial period, or its number of months.',
    nb: 'Oppgi siste dag i prøvetiden, eller antall måneder.',
  },
  import_differs_from_stored: {
    en: 'Læretid has "{other}", and an import overwrites nothing. Correct the file or the record.',
    nb: 'I Læretid står det «{other}», og en import overskriver ingenting. Rett filen eller det som er registrert.',
  },
  import_differs_from_row: {
    en: 'Row {row} has "{other}" for the same apprentice or company. Make them agree.',
    nb: 'Rad {row} har «{other}» for samme lærling eller bedrift. Gjør dem like.',
  },
  import_second_contract: {
    en: 'Apprentice already has an active contract. It is on row {row}.',
    nb: 'Lærlingen har allerede en aktiv lærekontrakt. Den står på rad {row}.',
  },
  import_is_draft: {
    en: 'This contract is in Læretid as a draft. Activate it there, or remove the row.',
    nb: 'Lærekontrakten ligger som utkast i Læretid. Aktiver den der, eller fjern raden.',
  },
  import_left_empty: {
    en: 'The record is in Læretid already, with this field empty. The import leaves it so.',
    nb: 'Dette er allerede registrert i Læretid, med feltet tomt. Importen lar det stå slik.',
  },
  import_end_passed: {
    en: 'The end date has passed. The contract is imported as active, for you to complete or extend.',
    nb: 'Sluttdatoen er passert. Lærekontrakten importeres som aktiv, så du kan fullføre eller forlenge den.',
  },
  import_namesake: {
    en: 'An apprentice with the same name and birth date has the address {other}. They are kept as two people.',
    nb: 'En lærling med samme navn og fødselsdato har adressen {other}. De regnes som to personer.',
  },
  nobody_to_invite: { en: 'None of these is waiting for an invite.', nb: 'Ingen av disse venter på en invitasjon.' },
  mail_not_set_up: {
    en: 'This server sends no e-mail. Print the codes instead.',
    nb: 'Denne serveren sender ikke e-post. Skriv ut kodene i stedet.',
  },
} as const satisfies Record<string, ProblemWording>;
