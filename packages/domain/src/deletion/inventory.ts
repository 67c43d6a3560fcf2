// Every column and every kind of file, with the kind of data that it holds. The erasure, the purge, the privacy page
// and docs/privacy.md are all made from this, and a test compares it with the migrated database.
import { deletedUserName } from '../people/status';
import { searchKey, sortKey } from '../text';
import type { DataKind } from './kinds';

export interface TableDeclaration {
  /** The column that says whose a row is. A kind that is `erased` goes from that person's rows. */
  person?: string;
  /** The tables that a row hangs from, each with the column that holds its id. They lead to a contract or a thread. */
  parents?: Record<string, string>;
  /** The whole row goes when this kind is erased. */
  removedAs?: DataKind;
  holds: Partial<Record<DataKind, string[]>>;
  /** What an erased column becomes, where that is not null. */
  blanks?: Record<string, string>;
  /** Text columns that hold JSON or a search key. */
  formats?: Record<string, 'json' | 'key'>;
}

const onContract = { contracts: 'contractId' };

const assessment = {
  text: ['ratings', 'comments', 'summary', 'goals', 'apprenticeComment'],
  blanks: { ratings: '{}', comments: '{}', summary: '', goals: '' },
  formats: { ratings: 'json', comments: 'json' } as const,
};

const grantPeriod: TableDeclaration = {
  parents: onContract,
  holds: {
    grants: [
      ...[
        'id',
        'officeId',
        'contractId',
        'month',
        'periodStart',
        'periodEnd',
        'status',
        'uncovered',
        'scheme',
        'rateOre',
      ],
      ...[
        'positionPct',
        'daysCovered',
        'monthDays',
        'amountOre',
        'dueRateOre',
        'duePct',
        'dueDays',
        'dueOre',
        'claimId',
      ],
      ...['claimedAt', 'paidAt', 'receivedOre', 'settledOre', 'settledAt'],
    ],
    reasons: ['rejectReason', 'settleNote'],
  },
};

const noteFacts = [
  ...['id', 'officeId', 'contractId', 'date', 'type', 'visibleToApprentice', 'officeOnly', 'attachmentId'],
  ...['stepDate', 'stepResponsibleId'],
];

/** A table comes after those that it refers to. */
export const dataInventory: Record<string, TableDeclaration> = {
  migrations: { holds: { technical: ['name'] } },
  organisations: {
    holds: {
      office: [
        'id',
        'officeId',
        'kind',
        'name',
        'searchKey',
        'sortKey',
        'orgNumber',
        'deletedAt',
        'createdAt',
        'updatedAt',
      ],
      company_contact: ['contactName', 'contactEmail'],
    },
  },
  offices: { holds: { office: ['id', 'ownTrades', 'followUpIntervalDays', 'retentionYears', 'erasureCount'] } },
  persons: {
    person: 'id',
    holds: {
      identity: ['name', 'searchKey', 'sortKey', 'email', 'phone', 'birthDate', 'trade'],
      access: ['passwordHash', 'status'],
      settings: ['language', 'mutedNotices'],
      activity: ['id', 'officeId', 'orgId', 'role', 'deactivatedAt', 'createdAt', 'updatedAt'],
    },
    blanks: {
      name: deletedUserName,
      searchKey: searchKey(deletedUserName),
      sortKey: sortKey(deletedUserName),
      status: 'deleted',
      language: 'nb',
      mutedNotices: '[]',
    },
  },
  sign_ins: {
    person: 'personId',
    removedAs: 'access',
    holds: { access: ['id', 'personId', 'startedAt', 'lastUsedAt'] },
  },
  codes: { person: 'personId', removedAs: 'access', holds: { access: ['id', 'purpose', 'personId', 'expiresAt'] } },
  failed_tries: { holds: { failed_tries: ['id', 'subject', 'at'] } },
  outbox: {
    person: 'personId',
    removedAs: 'queued_mail',
    holds: {
      queued_mail: ['id', 'officeId', 'personId', 'subject', 'body', 'codePurpose', 'attempts', 'nextAttemptAt'],
    },
  },
  contracts: {
    person: 'apprenticeId',
    holds: {
      contracts: [
        ...['id', 'officeId', 'companyId', 'apprenticeId', 'responsibleId', 'status', 'startDate', 'endDate'],
        ...['trialEndDate', 'lastDay', 'positionPct', 'percentages', 'priorCreditMonths', 'breaks', 'documentId'],
        ...[
          'scheme',
          'grantsClaimedUntil',
          'evaluationsHandledUntil',
          'tradeTestRegisteredOn',
          'lastContact',
          'activatedAt',
          'updatedAt',
        ],
      ],
      identity: ['sortKey'],
      labels: ['trade', 'county'],
      reasons: ['cancelReason'],
    },
    blanks: { sortKey: sortKey(deletedUserName) },
  },
  evaluations: {
    parents: onContract,
    holds: {
      evaluation_dates: [
        ...['id', 'officeId', 'contractId', 'periodNo', 'extra', 'dueDate', 'moved', 'status', 'savedAt'],
        ...['submittedAt', 'acknowledgedAt', 'updatedAt'],
      ],
      evaluation_text: assessment.text,
      authorship: ['submittedBy'],
    },
    blanks: assessment.blanks,
    formats: assessment.formats,
  },
  evaluation_versions: {
    parents: onContract,
    holds: {
      evaluation_dates: [
        'id',
        'evaluationId',
        'contractId',
        'periodNo',
        'extra',
        'dueDate',
        'submittedAt',
        'acknowledgedAt',
        'reopenedAt',
      ],
      evaluation_text: assessment.text,
      authorship: ['submittedBy'],
    },
    blanks: assessment.blanks,
    formats: assessment.formats,
  },
  self_assessments: {
    parents: onContract,
    removedAs: 'self_assessments',
    holds: { self_assessments: ['ratings', 'comments'], technical: ['id', 'contractId', 'evaluationId', 'updatedAt'] },
    formats: assessment.formats,
  },
  history: {
    parents: onContract,
    holds: {
      activity: ['id', 'officeId', 'contractId', 'personId', 'recordId', 'action', 'actorId', 'at'],
      labels: ['changes'],
      reasons: ['reason'],
    },
    formats: { changes: 'json' },
  },
  notices: {
    person: 'personId',
    parents: onContract,
    removedAs: 'notices',
    holds: { notices: ['id', 'personId', 'kind', 'recordId', 'occasion', 'contractId', 'createdAt', 'readAt'] },
  },
  grantRates: { holds: { office: ['id', 'officeId', 'scheme', 'validFrom', 'monthlyOre', 'updatedAt'] } },
  grantShares: { holds: { office: ['id', 'officeId', 'companyId', 'validFrom', 'sharePct', 'updatedAt'] } },
  grantTallies: { holds: { office: ['officeId', 'day', 'awaitingClaim'] } },
  grantClaims: {
    holds: {
      office: [
        'id',
        'officeId',
        'number',
        'date',
        'sums',
        'fromMonth',
        'toMonth',
        'county',
        'scheme',
        'companyId',
        'fingerprint',
      ],
      activity: ['createdBy'],
    },
  },
  grantPeriods: grantPeriod,
  grantRejections: grantPeriod,
  notes: {
    parents: onContract,
    removedAs: 'notes',
    holds: {
      notes: ['text', 'stepText', 'searchKey'],
      note_facts: [
        ...noteFacts,
        'authorRole',
        'arrival',
        'stepArrival',
        'stepDoneAt',
        'withdrawnAt',
        'createdAt',
        'updatedAt',
      ],
      authorship: ['authorId'],
    },
    formats: { searchKey: 'key' },
  },
  note_versions: {
    parents: onContract,
    removedAs: 'note_versions',
    holds: { note_versions: ['text', 'stepText'], note_facts: [...noteFacts, 'noteId', 'writtenAt', 'replacedAt'] },
  },
  threads: {
    holds: { subjects: ['subject'], activity: ['id', 'officeId', 'starterId', 'lastMessageAt', 'lastArrival'] },
  },
  thread_participants: { holds: { activity: ['threadId', 'personId', 'readUpTo', 'unreadCount'] } },
  messages: {
    person: 'senderId',
    parents: { threads: 'threadId' },
    holds: {
      messages: ['body'],
      message_images: ['imageId'],
      activity: ['id', 'threadId', 'senderId', 'arrival', 'sentAt'],
    },
    blanks: { body: '' },
  },
  files: {
    person: 'uploaderId',
    parents: { contracts: 'holderId', notes: 'holderId', messages: 'holderId' },
    holds: {
      file_names: ['name'],
      activity: ['uploaderId', 'createdAt'],
      technical: ['id', 'officeId', 'contentType', 'size', 'holderKind', 'holderId'],
    },
  },
  deletion_requests: {
    person: 'personId',
    holds: {
      requests: [
        'id',
        'officeId',
        'personId',
        'status',
        'requestedAt',
        'enteredBy',
        'decidedBy',
        'decidedAt',
        'receipt',
      ],
      request_text: ['reason'],
    },
  },
  erasure_chores: { holds: { technical: ['kind', 'id'] } },
};

/** The bytes of an upload, by the kind of record that holds it. An erased file's row goes with it. */
export const fileInventory = {
  contract: 'scans',
  note: 'note_files',
  message: 'message_images',
  unattached: 'loose_files',
} as const satisfies Record<string, DataKind>;

/** A table's columns, each with its kind. */
export const declaredColumns = ({ holds }: TableDeclaration): { column: string; kind: DataKind }[] =>
  Object.entries(holds).flatMap(([kind, columns]) => columns.map((column) => ({ column, kind: kind as DataKind })));
