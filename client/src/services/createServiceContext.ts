import { createContext, useContext, type Context } from "react";

/** Returns a context and the hook that reads it. The hook throws outside the context's provider. */
export function createServiceContext<Service>(name: string): [Context<Service | null>, () => Service] {
  const ServiceContext = createContext<Service | null>(null);

  function useService(): Service {
    const service = useContext(ServiceContext);
    if (!service) throw new Error(`${name} has no provider above this component`);
    return service;
  }

  return [ServiceContext, useService];
}
