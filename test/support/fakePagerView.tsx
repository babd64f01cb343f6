import { Children, Component } from 'react';
import { View } from 'react-native';
import type { PagerViewProps } from 'react-native-pager-view';

/** Shows only the selected page. The library ships no Jest mock. */
export class FakePagerView extends Component<PagerViewProps> {
  state = { pageIndex: this.props.initialPage ?? 0 };

  setPage = (pageIndex: number) => this.setState({ pageIndex });

  setPageWithoutAnimation = this.setPage;

  render() {
    return Children.map(this.props.children, (page, index) => (
      <View aria-hidden={index !== this.state.pageIndex}>{page}</View>
    ));
  }
}
