export interface AudioTables {}
