import { render } from "@testing-library/react-native";
import { Text, View } from "react-native";
import { TextCheck } from "./text-check";

test("text outside <Text> is an error, and text inside is not", () => {
  const error = jest.spyOn(console, "error").mockImplementation(() => {});
  render(<View />, { wrapper: TextCheck }).rerender(
    <View>
      <Text>Rome</Text>
      {0}
    </View>,
  );
  expect(error.mock.calls).toEqual([['Bare text "0" in View']]);
});
