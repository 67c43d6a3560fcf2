import { officesApi, type EndpointInput } from '@laeretid/domain';
import { send, useRead } from '../api';

export const useOffice = () => useRead(officesApi.get, {}, { staleTime: 60_000 });

export const updateOffice = (body: EndpointInput<typeof officesApi.update>['body']) =>
  send(officesApi.update, { body });
