import { companiesApi, type EndpointBody } from '@laeretid/domain';
import { listSource, send, usePagedList, useRead } from '../api';

/** Reads nothing without an id. */
export const useCompany = (id: string | null | undefined) =>
  useRead(companiesApi.get, { id: id ?? '' }, { enabled: !!id });

export const searchCompanies = (q?: string) => listSource(companiesApi.list, { query: { q } });

export const useCompanies = (q?: string) => usePagedList(searchCompanies(q));

export const addCompany = (body: EndpointBody<typeof companiesApi.create>) => send(companiesApi.create, { body });

export const updateCompany = (id: string, body: EndpointBody<typeof companiesApi.update>) =>
  send(companiesApi.update, { id, body });

export const deleteCompany = (id: string) => send(companiesApi.remove, { id }, { leaving: true });
