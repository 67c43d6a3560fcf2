import { accountMigrations, type AccountTables } from '../accounts/tables';
import { companyMigrations, type CompanyTables } from '../companies/tables';
import { contractMigrations, type ContractTables } from '../contracts/tables';
import { deletionMigrations, type DeletionTables } from '../deletion/tables';
import { evaluationMigrations, type EvaluationTables } from '../evaluations/tables';
import { fileMigrations, type FileTables } from '../files/tables';
import { followUpMigrations, type FollowUpTables } from '../follow-up/tables';
import { grantMigrations, type GrantTables } from '../grants/tables';
import { historyMigrations, type HistoryTables } from '../history/tables';
import { mailMigrations, type MailTables } from '../mail/tables';
import { messageMigrations, type MessageTables } from '../messages/tables';
import { noticeMigrations, type NoticeTables } from '../notices/tables';
import { officeMigrations, type OfficeTables } from '../offices/tables';
import { personMigrations, type PersonTables } from '../people/tables';
import type { Migrations } from './engine';

export interface Tables
  extends
    CompanyTables,
    OfficeTables,
    PersonTables,
    AccountTables,
    ContractTables,
    EvaluationTables,
    HistoryTables,
    NoticeTables,
    MailTables,
    FileTables,
    GrantTables,
    FollowUpTables,
    MessageTables,
    DeletionTables {
  migrations: { name: string };
}

export const migrations: Migrations = {
  ...companyMigrations,
  ...officeMigrations,
  ...personMigrations,
  ...accountMigrations,
  ...contractMigrations,
  ...evaluationMigrations,
  ...historyMigrations,
  ...noticeMigrations,
  ...mailMigrations,
  ...fileMigrations,
  ...grantMigrations,
  ...followUpMigrations,
  ...messageMigrations,
  ...deletionMigrations,
};
