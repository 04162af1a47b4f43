import { existsSync, readFileSync } from 'node:fs';
import writeFileAtomic from 'write-file-atomic';
import type { WebsiteCustomer } from '../../src/validators/customer.validator.ts';
import { TEST_ACCOUNTS } from '../testAccounts.ts';

/** The website's own accounts. They are kept in a JSON file, because the backend's copies persist. */
export class AccountStore {
  private readonly filePath: string;
  private accounts: WebsiteCustomer[];

  constructor(filePath: string) {
    this.filePath = filePath;
    this.accounts = existsSync(filePath)
      ? JSON.parse(readFileSync(filePath, 'utf8'))
      : TEST_ACCOUNTS;
  }

  findAccount(email: string): WebsiteCustomer | undefined {
    return this.accounts.find((account) => account.email === email);
  }

  saveAccount(account: WebsiteCustomer): void {
    this.writeAccounts([...this.accounts.filter(({ id }) => id !== account.id), account]);
  }

  deleteAccount(accountId: string): void {
    this.writeAccounts(this.accounts.filter(({ id }) => id !== accountId));
  }

  private writeAccounts(accounts: WebsiteCustomer[]): void {
    writeFileAtomic.sync(this.filePath, JSON.stringify(accounts));
    this.accounts = accounts;
  }
}
