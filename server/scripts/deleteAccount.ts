import { emailSchema } from "@kickwatt/core/schemas/auth";
import { closeDependencies, createDependencies } from "../src/composition/dependencies";
import { environmentSchema, readEnvironment } from "../src/composition/environment";
import { deleteAccountByEmail } from "../src/services/operator.service";

const email = emailSchema.safeParse(process.argv[2]).data;
if (!email) throw new Error("Usage: tsx server/scripts/deleteAccount.ts EMAIL");

const dependencies = createDependencies(readEnvironment(environmentSchema));
void deleteAccountByEmail(dependencies, email)
  .then(() => console.log(`Deleted the account of ${email}`))
  .finally(() => closeDependencies(dependencies));
