import { submittedStatuses, unsubmittedStatuses } from '@laeretid/domain';
import { isAnyOf, type Db } from '../database';
import type { Actor } from './actor';
import { visibleContractIds } from './contracts';

function onVisibleContracts(db: Db, actor: Actor) {
  const evaluations = db.selectFrom('evaluations');
  return actor.role === 'admin'
    ? evaluations.where('evaluations.officeId', '=', actor.officeId)
    : evaluations.where('evaluations.contractId', 'in', visibleContractIds(db, actor));
}

export const evaluationVisibility = {
  evaluations(db: Db, actor: Actor) {
    const evaluations = onVisibleContracts(db, actor);
    return actor.role === 'apprentice'
      ? evaluations.where(isAnyOf('evaluations.status', submittedStatuses))
      : evaluations;
  },

  /** Of the evaluations not yet submitted, all that an apprentice may know: each contract's next due date. */
  next_due_dates: (db: Db, actor: Actor) =>
    db.selectFrom(
      onVisibleContracts(db, actor)
        .where(isAnyOf('evaluations.status', unsubmittedStatuses))
        .select((eb) => ['evaluations.contractId', eb.fn.min('evaluations.dueDate').as('dueDate')])
        .groupBy('evaluations.contractId')
        .as('next_due_dates'),
    ),

  /** Those never submitted, the first of which the self-assessment is for. Nothing here tells whether one is started. */
  upcoming_evaluations: (db: Db, actor: Actor) =>
    db.selectFrom(
      onVisibleContracts(db, actor)
        .leftJoin('evaluation_versions', 'evaluation_versions.evaluationId', 'evaluations.id')
        .where('evaluation_versions.id', 'is', null)
        .where(isAnyOf('evaluations.status', unsubmittedStatuses))
        .select(['evaluations.id', 'evaluations.contractId', 'evaluations.dueDate'])
        .as('upcoming_evaluations'),
    ),

  self_assessments: (db: Db, actor: Actor) =>
    db.selectFrom('self_assessments').where('self_assessments.contractId', 'in', visibleContractIds(db, actor)),

  /** Every version here was once submitted, so the apprentice sees them too. */
  evaluation_versions: (db: Db, actor: Actor) =>
    db.selectFrom('evaluation_versions').where('evaluation_versions.contractId', 'in', visibleContractIds(db, actor)),
};
