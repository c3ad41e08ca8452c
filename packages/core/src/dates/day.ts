/** A calendar day such as `2027-08-07`. It reads the same in every time zone and sorts as text. */
export type Day = string;
