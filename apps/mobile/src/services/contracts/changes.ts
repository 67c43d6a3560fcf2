import { contractsApi, todayInOslo, type Contract, type EndpointBody, type EndpointInput } from '@laeretid/domain';
import { saveFile, send } from '../api';

export const createContract = (body: EndpointBody<typeof contractsApi.create>) => send(contractsApi.create, { body });
export const updateContract = ({ id }: Contract, body: EndpointBody<typeof contractsApi.update>) =>
  send(contractsApi.update, { id, body });
export const discardDraft = ({ id }: Contract) => send(contractsApi.discard, { id }, { leaving: true });
export const markTradeTestRegistered = (contract: Contract) =>
  updateContract(contract, { tradeTestRegisteredOn: todayInOslo(), updatedAt: contract.updatedAt });

/** An action names the version on screen, so that it never applies to terms that a colleague has just changed. */
const onVersion = <Input>({ id, updatedAt }: Contract, input: Input) => ({ id, body: { ...input, updatedAt } });

export const activateContract = (contract: Contract) => send(contractsApi.activate, onVersion(contract, {}));
export const suspendContract = (contract: Contract, body: EndpointBody<typeof contractsApi.suspend>) =>
  send(contractsApi.suspend, onVersion(contract, body));
export const resumeContract = (contract: Contract, body: EndpointBody<typeof contractsApi.resume>) =>
  send(contractsApi.resume, onVersion(contract, body));
export const cancelContract = (contract: Contract, body: EndpointBody<typeof contractsApi.cancel>) =>
  send(contractsApi.cancel, onVersion(contract, body));
export const completeContract = (contract: Contract, body: EndpointBody<typeof contractsApi.complete>) =>
  send(contractsApi.complete, onVersion(contract, body));
export const changeCompany = (contract: Contract, body: EndpointBody<typeof contractsApi.changeCompany>) =>
  send(contractsApi.changeCompany, onVersion(contract, body));

export const exportContracts = (query: EndpointInput<typeof contractsApi.spreadsheet>['query']) =>
  saveFile(contractsApi.spreadsheet, { query });
