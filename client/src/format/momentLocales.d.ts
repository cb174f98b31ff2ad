declare module "moment/locale/de";
