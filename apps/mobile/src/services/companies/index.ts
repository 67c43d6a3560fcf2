import { companiesApi, type EndpointInput } from '@laeretid/domain';
import { listSource, send, usePagedList, useRead } from '../api';

type BodyOf<Name extends 'create' | 'update'> = EndpointInput<(typeof companiesApi)[Name]>['body'];

/** Reads nothing without an id. */
export const useCompany = (id: string | null | undefined) =>
  useRead(companiesApi.get, { id: id ?? '' }, { enabled: !!id });

export const searchCompanies = (q?: string) => listSource(companiesApi.list, { query: { q } });

export const useCompanies = (q?: string) => usePagedList(searchCompanies(q));

export const addCompany = (body: BodyOf<'create'>) => send(companiesApi.create, { body });

export const updateCompany = (id: string, body: BodyOf<'update'>) => send(companiesApi.update, { id, body });

export const deleteCompany = (id: string) => send(companiesApi.remove, { id }, { leaving: true });
