export type LinkHostProps = object;
