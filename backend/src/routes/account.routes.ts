import {
  handleDeleteCustomerData,
  handleGetCustomer,
  handleUpdateCustomer,
} from '../controllers/account.controller.ts';
import { customerSchema, customerUpdateSchema } from '../validators/customer.validator.ts';
import { defineRoute } from './defineRoute.ts';

export const accountRoutes = [
  defineRoute({
    method: 'get',
    path: '/me',
    operationId: 'getCustomer',
    summary: 'Returns the signed-in customer.',
    access: 'customer',
    response: customerSchema,
    controller: handleGetCustomer,
  }),
  defineRoute({
    method: 'patch',
    path: '/me',
    operationId: 'updateCustomer',
    summary: 'Sets or clears the birth date.',
    access: 'customer',
    body: customerUpdateSchema,
    response: customerSchema,
    controller: handleUpdateCustomer,
  }),
  defineRoute({
    method: 'delete',
    path: '/me/data',
    operationId: 'deleteCustomerData',
    summary: 'Erases the birth date, backup, draws, scores, friends, notifications and devices.',
    access: 'customer',
    controller: handleDeleteCustomerData,
  }),
];
