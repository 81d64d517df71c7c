export interface Retailer {
  name: string;
}
