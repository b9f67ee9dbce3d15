export const privacy = `
select 1;
`;
