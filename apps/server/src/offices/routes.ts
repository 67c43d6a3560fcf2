import { officesApi } from '@laeretid/domain';
import { reads, writes, type Route } from '../core';
import { getOffice, updateOffice } from './settings';

export const officeRoutes: Route[] = [
  reads(officesApi.get, getOffice),
  writes(officesApi.update, (context, { body }) => updateOffice(context, body)),
];
