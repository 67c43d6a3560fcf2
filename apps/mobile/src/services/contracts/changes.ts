import { contractsApi, type Contract, type Endpoint, type EndpointInput } from '@laeretid/domain';
import { saveFile, send } from '../api';

type BodyOf<E extends Endpoint> = EndpointInput<E> extends { body: infer Body } ? Body : never;
type Body<Name extends keyof typeof contractsApi> = BodyOf<(typeof contractsApi)[Name]>;
type Named = Pick<Contract, 'id'>;

export const createContract = (body: Body<'create'>) => send(contractsApi.create, { body });
export const updateContract = ({ id }: Named, body: Body<'update'>) => send(contractsApi.update, { id, body });
export const discardDraft = ({ id }: Named) => send(contractsApi.discard, { id }, { leaving: true });
export const activateContract = ({ id }: Named) => send(contractsApi.activate, { id });
export const suspendContract = ({ id }: Named, body: Body<'suspend'>) => send(contractsApi.suspend, { id, body });
export const resumeContract = ({ id }: Named, body: Body<'resume'>) => send(contractsApi.resume, { id, body });
export const cancelContract = ({ id }: Named, body: Body<'cancel'>) => send(contractsApi.cancel, { id, body });
export const completeContract = ({ id }: Named, body: Body<'complete'>) => send(contractsApi.complete, { id, body });
export const changeCompany = ({ id }: Named, body: Body<'changeCompany'>) =>
  send(contractsApi.changeCompany, { id, body });

export const exportContracts = (query: EndpointInput<typeof contractsApi.spreadsheet>['query']) =>
  saveFile(contractsApi.spreadsheet, { query });
