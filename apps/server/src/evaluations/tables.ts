import type { EvaluationStatus } from '@laeretid/domain';
import type { Bit, Json, Migrations } from '../database';

interface Assessment {
  ratings: Json;
  comments: Json;
  summary: string;
  goals: string;
  submittedBy: string | null;
  submittedAt: string | null;
  apprenticeComment: string | null;
  acknowledgedAt: string | null;
}

export interface EvaluationRow extends Assessment {
  id: string;
  officeId: string;
  contractId: string;
  periodNo: number;
  extra: Bit;
  dueDate: string;
  moved: Bit;
  status: EvaluationStatus;
  /** Null while it is unstarted. */
  savedAt: string | null;
  updatedAt: string;
}

/** A submitted evaluation as it stood when it was reopened. */
export interface EvaluationVersionRow extends Assessment {
  id: string;
  evaluationId: string;
  contractId: string;
  periodNo: number;
  extra: Bit;
  dueDate: string;
  reopenedAt: string;
}

/**
 * What the apprentice wrote. It belongs to the contract until the next evaluation is submitted and takes it, so a
 * change of schedule cannot lose it, and writing it does not touch the company's draft.
 */
export interface SelfAssessmentRow extends Pick<Assessment, 'ratings' | 'comments'> {
  id: string;
  contractId: string;
  evaluationId: string | null;
  updatedAt: string;
}

export interface EvaluationTables {
  evaluations: EvaluationRow;
  evaluation_versions: EvaluationVersionRow;
  self_assessments: SelfAssessmentRow;
}

export const evaluationMigrations: Migrations = {
  '0006-evaluations': `
    create table evaluations (
      id plaintext primary key,
      "officeId" plaintext not null references offices (id),
      "contractId" plaintext not null references contracts (id),
      "periodNo" integer not null,
      extra integer not null,
      "dueDate" plaintext not null,
      moved integer not null,
      status plaintext not null,
      "savedAt" plaintext,
      "submittedBy" plaintext references persons (id),
      "submittedAt" plaintext,
      "acknowledgedAt" plaintext,
      "updatedAt" plaintext not null,
      ratings plaintext not null,
      comments plaintext not null,
      summary plaintext not null,
      goals plaintext not null,
      "apprenticeComment" plaintext
    );
    create unique index evaluations_one_a_period on evaluations ("contractId", "periodNo") where extra = 0;
    create index evaluations_by_contract on evaluations ("contractId", "dueDate", id);
    create index evaluations_by_date on evaluations ("officeId", "dueDate", id);
    create index evaluations_by_status on evaluations ("officeId", status, "dueDate", id, "contractId");
    create index evaluations_open on evaluations ("officeId", "dueDate", id) where status in ('scheduled', 'draft', 'overdue');
    create index evaluations_unacknowledged on evaluations ("officeId", status, "submittedAt", id, "contractId")
      where "submittedAt" is not null and "acknowledgedAt" is null;

    create table evaluation_versions (
      id plaintext primary key,
      "evaluationId" plaintext not null references evaluations (id),
      "contractId" plaintext not null references contracts (id),
      "submittedBy" plaintext references persons (id),
      "submittedAt" plaintext,
      "acknowledgedAt" plaintext,
      "periodNo" integer not null,
      extra integer not null,
      "dueDate" plaintext not null,
      "reopenedAt" plaintext not null,
      ratings plaintext not null,
      comments plaintext not null,
      summary plaintext not null,
      goals plaintext not null,
      "apprenticeComment" plaintext
    );
    create index evaluation_versions_by_evaluation on evaluation_versions ("evaluationId");
    create index evaluation_versions_by_contract on evaluation_versions ("contractId");

    create table self_assessments (
      id plaintext primary key,
      "contractId" plaintext not null references contracts (id),
      "evaluationId" plaintext references evaluations (id),
      "updatedAt" plaintext not null,
      ratings plaintext not null,
      comments plaintext not null
    );
    create unique index self_assessments_one_an_evaluation on self_assessments ("evaluationId");
    create unique index self_assessments_one_open on self_assessments ("contractId") where "evaluationId" is null;
    create index self_assessments_by_contract on self_assessments ("contractId");
  `,
};
