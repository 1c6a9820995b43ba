export type VideoHostProps = object;
