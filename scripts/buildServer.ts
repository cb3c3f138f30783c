import { compileServer } from './compileServer';

await compileServer(['src/main.ts', 'src/cli/migrate.ts', 'src/cli/createInstitution.ts'], 'dist');
console.log('Compiled the server into apps/server/dist.');
