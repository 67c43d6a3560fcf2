import { officesApi, type EndpointBody } from '@laeretid/domain';
import { send, useRead } from '../api';

export const useOffice = () => useRead(officesApi.get, {}, { staleTime: 60_000 });

export const updateOffice = (body: EndpointBody<typeof officesApi.update>) => send(officesApi.update, { body });
